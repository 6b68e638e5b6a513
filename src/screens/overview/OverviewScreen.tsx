import { ArchiveLocationsLink } from '../../components/ArchiveLocationsLink';
import { QueryContent } from '../../components/QueryContent';
import { useLocalization } from '../../i18n/useLocalization';
import { useOverview } from '../../queries/overview';
import { useToday } from '../../queries/useToday';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Text } from '../../ui/Text';
import { FigureTiles } from './FigureTiles';
import { HandlerWorkloads } from './HandlerWorkloads';
import { MonthlyChart } from './MonthlyChart';

export function OverviewScreen() {
  const { t } = useLocalization();
  const query = useOverview(useToday());
  return (
    <QueryContent query={query}>
      {(overview) => (
        <ScrollScreen>
          <Text role="heading" variant="display">
            {t('overview.title')}
          </Text>
          <FigureTiles overview={overview} />
          <HandlerWorkloads workloads={overview.workloads} />
          <MonthlyChart months={overview.months} />
          <ArchiveLocationsLink />
        </ScrollScreen>
      )}
    </QueryContent>
  );
}
