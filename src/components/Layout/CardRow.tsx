import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { colors } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import TitledText from '../Text/TitledText';
import IconTile from './IconTile';
import SwipeToDelete from './SwipeToDelete';

interface CardRowProps {
  title: string;
  onPress: () => void;
  detail?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Adds swipe to delete and the matching accessibility action. */
  onDelete?: () => void;
  /** Replaces the chevron. */
  children?: ReactNode;
}

/** A pressable row that is a card of its own. */
export default function CardRow({
  title,
  onPress,
  detail,
  icon,
  iconTone,
  onDelete,
  children = <ChevronRight size={18} color={colors.secondary} />,
}: CardRowProps) {
  const { t } = useTranslation();
  const row = (
    <Pressable
      role="button"
      onPress={onPress}
      accessibilityActions={
        onDelete && [{ name: 'delete', label: t('common.delete') }]
      }
      onAccessibilityAction={onDelete}
      className="min-h-16 flex-row items-center gap-3 rounded-2xl border border-divider bg-card p-3 active:bg-row"
    >
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <TitledText title={title} detail={detail} />
      {children}
    </Pressable>
  );
  return onDelete ? (
    <SwipeToDelete name={title} onDelete={onDelete}>
      {row}
    </SwipeToDelete>
  ) : (
    row
  );
}
