export function ScanPanel(props: { onClose: () => void }): null {
  void props;
  return null;
}
