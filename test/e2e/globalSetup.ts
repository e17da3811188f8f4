import { serveProductionBuild } from '../../dev/browser/serveProductionBuild';

export default async function startProductionPreview() {
  globalThis.productionPreview = await serveProductionBuild();
  process.env.PRODUCTION_PREVIEW_URL = globalThis.productionPreview.url;
}
