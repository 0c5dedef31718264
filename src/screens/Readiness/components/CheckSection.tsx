import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { LinkRow, ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { TextButton } from '../../../components/TextButton';
import { STATUS_APPEARANCES } from '../statusAppearances';
import { useReadinessFix } from '../useReadinessFix';
import type { ReadinessCheck } from '../../../stores/readiness/ReadinessCheck';

function CheckRow({ status, title, detail, fix }: ReadinessCheck) {
  const applyFix = useReadinessFix();
  const { tone, checkIcon } = STATUS_APPEARANCES[status];
  const leading = <IconTile icon={checkIcon} tone={tone} />;
  const rowProps = { leading, title, subtitle: detail };
  if (fix && status !== 'passed') {
    return <LinkRow {...rowProps} onPress={() => applyFix(fix)} />;
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        fix && <TextButton label={fix.label} onPress={() => applyFix(fix)} />
      }
    />
  );
}

interface CheckSectionProps {
  title: string;
  checks: readonly ReadinessCheck[];
}

export function CheckSection({ title, checks }: CheckSectionProps) {
  return (
    <Section title={title}>
      <ListCard>
        {checks.map((check, index) => (
          <CheckRow key={index} {...check} />
        ))}
      </ListCard>
    </Section>
  );
}
