import { useTranslation } from 'react-i18next';

import type { Sport } from '../../valuation/types';
import SegmentedControl from './SegmentedControl';

const SPORTS: Sport[] = ['NFL', 'MLB'];

interface SportControlProps {
  sport: Sport;
  onChange: (sport: Sport) => void;
}

export default function SportControl({ sport, onChange }: SportControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('home.sport')}
      options={SPORTS.map(value => ({ value, label: value }))}
      value={sport}
      onChange={onChange}
    />
  );
}
