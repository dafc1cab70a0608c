conda_root="${XDG_CACHE_HOME:-$HOME/.cache}/holdall-ci"

install_debian_packages() {
  if ! dpkg --status "$@" >/dev/null 2>&1; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$@"
  fi
}

install_conda_package() {
  local package_spec=$1 executable_name=$2
  local prefix="$conda_root/$executable_name"
  if [ ! -x "$prefix/bin/$executable_name" ]; then
    micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge "$package_spec"
  fi
  export PATH="$PATH:$prefix/bin"
}

install_prerequisites() {
  install_debian_packages chromium curl libxml2-utils postgresql
  install_conda_package seaweedfs weed
  install_conda_package ktlint=1.8.0 ktlint
}
