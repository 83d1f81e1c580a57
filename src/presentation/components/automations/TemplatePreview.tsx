import type { Schema } from '../../../domain/schema';
import { Bubble } from '../chat/Bubble';
import { AppText } from '../common/AppText';

interface Props {
  segments: Schema<'TemplateSegment'>[];
  maxLineCount?: number;
}

/** A template as the client reads it, with the filled placeholders in gold. */
export function TemplatePreview({ segments, maxLineCount }: Props) {
  return (
    <Bubble direction="out">
      <AppText variant="secondary" color="text" numberOfLines={maxLineCount}>
        {segments.map(({ text, isPlaceholder }, index) =>
          isPlaceholder ? (
            <AppText key={index} variant="label" color="gold">
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </Bubble>
  );
}
