import { QueryContent } from '../../components/QueryContent';
import type { ScreenProps } from '../../navigation/routes';
import { useSettings } from '../../queries/settings';
import { TextSettingForm } from './TextSettingForm';

export function TextSettingScreen({ route }: ScreenProps<'TextSetting'>) {
  const { name } = route.params;
  return (
    <QueryContent query={useSettings()} keepsStaleData>
      {(settings) => <TextSettingForm name={name} savedValue={settings[name]} />}
    </QueryContent>
  );
}
