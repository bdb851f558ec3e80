import { pressButton } from './pressButton';
import type { FakeDependencies } from '../fakes/fakeDependencies';

export async function chooseFile({ documentPicker }: FakeDependencies, byteCount = 100) {
  documentPicker.pickSpreadsheet.mockResolvedValue({
    name: 'Contract 2027.csv',
    byteCount,
    formPart: new Blob([]),
  });
  await pressButton('Choose file');
}
