export default function stopProductionPreview() {
  return globalThis.productionPreview.close();
}
