# PostgreSQL and an S3-compatible store for the backend's tests, on loopback, in a temporary directory.

postgres_port=54329
s3_port=18333

run_postgres_command() {
  local bin_directory
  bin_directory=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -n 1)
  (cd / && runuser --user postgres -- "$bin_directory/$1" "${@:2}")
}

start_postgres() {
  local directory="$services_directory/postgres"
  install --directory --owner postgres "$directory"
  run_postgres_command initdb --auth trust --pgdata "$directory" >/dev/null
  run_postgres_command pg_ctl start --wait --pgdata "$directory" --log "$directory/server.log" \
    --options "-h 127.0.0.1 -p $postgres_port -k $directory"
  export DATABASE_URL="postgres://postgres@127.0.0.1:$postgres_port/postgres"
}

start_seaweedfs() {
  local directory="$services_directory/seaweedfs"
  mkdir "$directory"
  export S3_ENDPOINT="http://127.0.0.1:$s3_port" S3_ACCESS_KEY_ID=holdall-ci S3_SECRET_ACCESS_KEY=holdall-ci-secret
  AWS_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY \
    weed server -dir="$directory" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.volumeSizeLimitMB=64 -volume.max=32 -s3 -s3.port=$s3_port -s3.port.iceberg=0 \
    >"$directory/server.log" 2>&1 &
  seaweedfs_pid=$!
  disown
  curl --silent --fail --retry 60 --retry-delay 1 --retry-all-errors "$S3_ENDPOINT/status"
}

start_services() {
  services_directory=$(mktemp --directory --tmpdir=/tmp)
  chmod 755 "$services_directory"
  trap stop_services EXIT
  start_postgres
  start_seaweedfs
}

stop_services() {
  trap - EXIT
  if [ -n "${seaweedfs_pid:-}" ]; then
    kill -KILL "$seaweedfs_pid"
  fi
  run_postgres_command pg_ctl stop --mode immediate --pgdata "$services_directory/postgres"
  rm -rf "$services_directory"
}
