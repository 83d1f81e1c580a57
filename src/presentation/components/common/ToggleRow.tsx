import type { ComponentProps } from 'react';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface Props extends Omit<ComponentProps<typeof Toggle>, 'label'> {
  title: string;
  subtitle?: string;
}

/** A row of a `ListGroup` with a `Toggle` that `title` labels. */
export function ToggleRow({ title, subtitle, ...toggleProps }: Props) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessory={<Toggle label={title} {...toggleProps} />}
    />
  );
}
