import Users from 'lucide-react-native/icons/users';
import type { Schema } from '../../../domain/schema';
import { addDays } from '../../../domain/WallClock';
import { EditorScreen } from '../../components/common/EditorScreen';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { IntakeDateCard } from '../../components/studio/IntakeDateCard';
import { IntakeModePicker } from '../../components/studio/IntakeModePicker';
import { t } from '../../i18n';
import { useProfile, useWallClock } from '../../providers/profile';
import { useIntakeQuery, useUpdateIntakeMutation } from '../../queries/intake';

type IntakeInput = Schema<'IntakeInput'>;

const DEFAULT_OFFSET_DAYS = 7;
const DEFAULT_MINUTE_OF_DAY = 18 * 60;

function IntakeEditor({ intake }: { intake: Schema<'Intake'> }) {
  const { isIntakeOpen, waitlistCount, ...savedValues } = intake;
  const { published } = useProfile();
  const clock = useWallClock();
  const updateIntake = useUpdateIntakeMutation();

  const getDefaultInstant = (earlierInstant?: string) =>
    clock.getInstant(
      addDays(clock.getDate(earlierInstant ?? Date.now()), DEFAULT_OFFSET_DAYS),
      DEFAULT_MINUTE_OF_DAY,
    );

  function getModeValues(mode: Schema<'IntakeMode'>): IntakeInput {
    if (mode === savedValues.mode) {
      return savedValues;
    }
    const intakeOpensAt = getDefaultInstant();
    return mode === 'scheduled'
      ? {
          mode,
          intakeOpensAt,
          intakeClosesAt: getDefaultInstant(intakeOpensAt),
        }
      : { mode };
  }

  return (
    <EditorScreen<IntakeInput>
      title={t('studio.intake.title')}
      subtitle={t(
        isIntakeOpen
          ? 'studio.intake.currentlyOpen'
          : 'studio.intake.currentlyClosed',
      )}
      initialValues={savedValues}
      onSave={async values => {
        await updateIntake.mutateAsync(values);
        return t(`studio.intake.saved.${values.mode}`);
      }}
    >
      {({ values, setValues }) => (
        <>
          {!published && (
            <Notice isWarning message={t('studio.intake.unpublished')} />
          )}
          <IntakeModePicker
            value={values.mode}
            onChange={mode =>
              setValues(mode === values.mode ? values : getModeValues(mode))
            }
          />
          {values.mode === 'scheduled' && (
            <>
              <IntakeDateCard
                name="intakeOpensAt"
                defaultInstant={getDefaultInstant()}
                isRequired={!values.intakeClosesAt}
              />
              <IntakeDateCard
                name="intakeClosesAt"
                defaultInstant={getDefaultInstant(values.intakeOpensAt)}
                isRequired={!values.intakeOpensAt}
              />
            </>
          )}
          <Notice
            icon={Users}
            title={t('studio.intake.waitlistCount', { count: waitlistCount })}
            message={t('studio.intake.waitlistHint')}
          />
        </>
      )}
    </EditorScreen>
  );
}

export function IntakeScreen() {
  return (
    <QueryScreen
      query={useIntakeQuery()}
      title={t('studio.intake.title')}
      shape="cards"
    >
      {intake => <IntakeEditor intake={intake} />}
    </QueryScreen>
  );
}
