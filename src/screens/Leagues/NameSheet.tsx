import { useState } from 'react';

import NameForm from '../../components/Input/NameForm';
import Sheet from '../../components/Layout/Sheet';
import type { Disclosure } from '../../components/Layout/useDisclosure';
import { describeError } from '../../i18n/formatText';

interface NameSheetProps {
  title: string;
  label: string;
  initialName: string;
  disclosure: Disclosure;
  onSave: (name: string) => Promise<unknown>;
}

/** Saves a name on the server, and stays open with the text if that fails. */
export default function NameSheet({
  title,
  label,
  initialName,
  disclosure: { isOpen, close },
  onSave,
}: NameSheetProps) {
  const [error, setError] = useState<string | null>(null);

  function save(name: string): Promise<void> {
    setError(null);
    return onSave(name).then(close, failure =>
      setError(describeError(failure)),
    );
  }

  return (
    <Sheet title={title} isVisible={isOpen} onClose={close}>
      <NameForm
        label={label}
        initialName={initialName}
        error={error}
        onSubmit={save}
      />
    </Sheet>
  );
}
