import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import { Icon, type Glyph } from '../Icon';
import { Stack } from '../layout';
import { ListRow } from '../ListRow';
import type { Action } from '../Tappable';
import { Text } from '../Text';
import { openOverlay } from './overlays';
import { Sheet } from './Sheet';

interface Question<T> {
  title: string;
  message?: string;
  answers: { label: string; value: T; look?: 'primary' | 'secondary' | 'danger' | 'plain' }[];
}

/** Asks a question with a button for each answer. */
export function ask<T>({ title, message, answers }: Question<T>): Promise<T | undefined> {
  return openOverlay<T>((close) => (
    <Sheet
      title={title}
      footer={answers.map(({ label, value, look }) => (
        <Button key={label} large label={label} look={look} onPress={() => close(value)} />
      ))}
    >
      {message ? <Text tone="muted">{message}</Text> : null}
    </Sheet>
  ));
}

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export async function confirm({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  ...question
}: Confirmation): Promise<boolean> {
  const answers: Question<boolean>['answers'] = [
    { label: confirmLabel, value: true, look: destructive ? 'danger' : 'primary' },
    { label: cancelLabel, value: false },
  ];
  return (await ask({ ...question, answers })) ?? false;
}

/** For leaving a form with typing that is not saved. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

/** Offers a list to pick one from. */
export function choose<T>(title: string, options: readonly Option<T>[], current?: T): Promise<T | undefined> {
  return openOverlay<T>((close) => (
    <Sheet title={title}>
      <Stack role="radiogroup" aria-label={title}>
        {options.map(({ value, label, detail, leading }, index) => (
          <ListRow
            key={index}
            role="radio"
            aria-checked={value === current}
            title={label}
            subtitle={detail}
            leading={leading}
            trailing={value === current && <Icon glyph={Check} />}
            onPress={() => close(value)}
          />
        ))}
      </Stack>
    </Sheet>
  ));
}

export interface MenuItem {
  label: string;
  icon: Glyph;
  detail?: string;
  destructive?: boolean;
  onPress: Action;
}

/** Shows a menu, and then does what was picked. Items that do not apply may be given as false. */
export async function showMenu(
  title: string,
  items: readonly (MenuItem | false | null | undefined)[],
): Promise<void> {
  const picked = await openOverlay<MenuItem>((close) => (
    <Sheet title={title}>
      <Stack>
        {items
          .flatMap((item) => item || [])
          .map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.detail}
              tone={item.destructive ? 'danger' : 'text'}
              leading={<Icon glyph={item.icon} tone={item.destructive ? 'danger' : 'muted'} />}
              onPress={() => close(item)}
            />
          ))}
      </Stack>
    </Sheet>
  ));
  await picked?.onPress();
}
