import { buildPreview } from '../../dev/scripts/buildPreview';
import { checkPrerequisites } from '../../dev/scripts/prerequisites';

export default async function setUpTestRun(): Promise<void> {
  await checkPrerequisites();
  buildPreview();
}
