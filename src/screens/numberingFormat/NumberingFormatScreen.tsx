import { QueryContent } from '../../components/QueryContent';
import { useNumberFormats } from '../../queries/numbering';
import { NumberingFormatForm } from './NumberingFormatForm';

export function NumberingFormatScreen() {
  return (
    <QueryContent query={useNumberFormats()} keepsStaleData>
      {(formats) => <NumberingFormatForm savedFormats={formats} />}
    </QueryContent>
  );
}
