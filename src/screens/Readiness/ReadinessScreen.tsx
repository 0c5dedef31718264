import { observer } from 'mobx-react-lite';
import { Banner } from '../../components/Banner';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { useReadiness } from '../../hooks/useReadiness';
import { VERDICTS } from '../../stores/readiness/getReadiness';
import { CheckSection } from './components/CheckSection';
import { describeCoverage } from './describeCoverage';
import { STATUS_APPEARANCES } from './statusAppearances';
import { useReadinessFix } from './useReadinessFix';

export const ReadinessScreen = observer(function ReadinessScreen() {
  const readiness = useReadiness();
  const applyFix = useReadinessFix();
  const { readinessStatus, worstCheck, problemCount } = readiness;
  const { tone, verdictIcon } = STATUS_APPEARANCES[readinessStatus];
  const fix = worstCheck?.fix;
  return (
    <ScrollScreen header={<StackHeader title="Readiness check" />}>
      <Banner
        tone={problemCount > 0 ? 'warning' : tone}
        icon={verdictIcon}
        isTitleLarge
        title={VERDICTS[readinessStatus]}
        message={
          worstCheck?.detail ??
          `Sleep well. ${describeCoverage(readiness.coverages)} will ring.`
        }
        primaryAction={
          fix && { label: fix.label, onPress: () => applyFix(fix) }
        }
      />
      <CheckSection title="This phone" checks={readiness.phoneChecks} />
      <CheckSection title="The game" checks={readiness.gameChecks} />
    </ScrollScreen>
  );
});
