import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFormat } from '../../i18n/formatText';
import type { LeagueFormat, Sport } from '../../valuation/types';
import Button from '../Button/Button';
import Pill from '../Button/Pill';
import Sheet from '../Layout/Sheet';
import { useDisclosure } from '../Layout/useDisclosure';

interface FormatPillProps {
  sport: Sport;
  format: LeagueFormat;
  /** The controls of the sheet that the pill opens. */
  children: ReactNode;
}

export default function FormatPill({
  sport,
  format,
  children,
}: FormatPillProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const summary = describeFormat(sport, format);
  return (
    <>
      <Pill
        label={summary}
        accessibilityLabel={t('format.change', { summary })}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
        className="shrink"
      />
      <Sheet
        title={t('format.title')}
        isVisible={sheet.isOpen}
        onClose={sheet.close}
      >
        {children}
        <Button
          label={t('common.done')}
          onPress={sheet.close}
          className="mt-2"
        />
      </Sheet>
    </>
  );
}
