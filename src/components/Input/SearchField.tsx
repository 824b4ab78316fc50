import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import IconButton from '../Button/IconButton';
import InputBox from './InputBox';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export default function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      icon={Search}
      aria-label={t('players.searchPlaceholder')}
      placeholder={t('players.searchPlaceholder')}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      value={value}
      onChangeText={onChange}
    >
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('players.clearSearch')}
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </InputBox>
  );
}
