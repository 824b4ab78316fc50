import Sheet from '../Layout/Sheet';
import type { Disclosure } from '../Layout/useDisclosure';
import OptionRow from './OptionRow';

interface OptionSheetProps {
  title: string;
  options: { value: string; label: string; detail?: string }[];
  disclosure: Disclosure;
  onSelect: (value: string) => void;
  selectedValue?: string | null;
}

/** A sheet that closes as soon as one of its options is chosen. */
export default function OptionSheet({
  title,
  options,
  disclosure,
  onSelect,
  selectedValue,
}: OptionSheetProps) {
  return (
    <Sheet
      title={title}
      isVisible={disclosure.isOpen}
      onClose={disclosure.close}
    >
      {options.map(({ value, label, detail }) => (
        <OptionRow
          key={value}
          label={label}
          detail={detail}
          isSelected={value === selectedValue}
          onPress={() => {
            disclosure.close();
            onSelect(value);
          }}
        />
      ))}
    </Sheet>
  );
}
