import { useState } from 'react';
import { object, string } from 'yup';
import {
  type BlockPeriodValues,
  createAllDayValues,
  toBlockPeriod,
  toBlockPeriodValues,
} from '../../../domain/blockPeriod';
import { isBefore } from '../../../domain/daySchedule';
import { generateId } from '../../../domain/id';
import type { WallClock } from '../../../domain/WallClock';
import { BlockOverlapNotice } from '../../components/calendar/BlockOverlapNotice';
import { BlockPeriodFields } from '../../components/calendar/BlockPeriodFields';
import { EditorScreen } from '../../components/common/EditorScreen';
import { TextField } from '../../components/common/TextField';
import { t } from '../../i18n';
import { formatTimezone } from '../../i18n/timeText';
import type { RouteProps } from '../../navigation/routes';
import { useWallClock } from '../../providers/profile';
import {
  useDeleteBlockMutation,
  useSaveBlockMutation,
} from '../../queries/blocks';
import { createTextSchema } from '../../validation/fieldSchemas';

interface BlockValues extends BlockPeriodValues {
  note: string;
}

function isPeriodValid(clock: WallClock, values: BlockPeriodValues): boolean {
  const { startAt, endAt } = toBlockPeriod(clock, values);
  return isBefore(startAt, endAt);
}

function createBlockSchema(clock: WallClock) {
  return object({
    note: createTextSchema(200),
    endAt: string().test(
      'afterStart',
      t('calendar.block.endBeforeStart'),
      (_endAt, { parent }) => isPeriodValid(clock, parent),
    ),
  });
}

export function BlockEditorScreen({ route }: RouteProps<'BlockEditor'>) {
  const { date, block } = route.params;
  const clock = useWallClock();
  const [id] = useState(() => block?.id ?? generateId());
  const saveMutation = useSaveBlockMutation(block?.id);
  const deleteMutation = useDeleteBlockMutation();

  async function saveBlock(values: BlockValues) {
    const { overlappingAppointmentCount: count } =
      await saveMutation.mutateAsync({
        id,
        ...toBlockPeriod(clock, values),
        note: values.note.trim(),
      });
    return count > 0
      ? t('calendar.block.savedWithOverlap', { count })
      : t('calendar.block.saved');
  }

  async function deleteBlock() {
    await deleteMutation.mutateAsync(id);
    return t('calendar.block.removed');
  }

  return (
    <EditorScreen<BlockValues>
      title={block ? t('calendar.block.editTitle') : t('calendar.block.add')}
      subtitle={formatTimezone(clock.timezone)}
      initialValues={
        block
          ? { ...toBlockPeriodValues(clock, block), note: block.note }
          : { ...createAllDayValues(clock, date, date), note: '' }
      }
      validationSchema={createBlockSchema(clock)}
      onSave={saveBlock}
      deletion={
        block && {
          label: t('calendar.block.remove'),
          confirmationTitle: t('calendar.block.removeTitle'),
          confirmationMessage: t('calendar.block.removeMessage'),
          onDelete: deleteBlock,
        }
      }
    >
      {({ values }) => (
        <>
          <BlockPeriodFields />
          {isPeriodValid(clock, values) && (
            <BlockOverlapNotice period={toBlockPeriod(clock, values)} />
          )}
          <TextField
            name="note"
            label={t('calendar.block.note')}
            placeholder={t('calendar.block.notePlaceholder')}
            hint={t('calendar.block.noteHint')}
            isOptional
            returnKeyType="done"
          />
        </>
      )}
    </EditorScreen>
  );
}
