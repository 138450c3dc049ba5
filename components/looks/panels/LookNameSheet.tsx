import { useState } from 'react';

import { LOOKS } from '../../../constants/strings/looks';
import {
  MAX_LOOK_NAME,
  nameFault,
  tidyName,
  type NameFault,
  type Wardrobe,
} from '../../../services/looks/wardrobe';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';

interface Props {
  title: string;
  wardrobe: Wardrobe;
  current?: string;
  onName(name: string): void;
  onClose(): void;
}

export function LookNameSheet({ title, wardrobe, current, onName, onClose }: Props) {
  const [typed, setTyped] = useState(current ?? '');
  const [fault, setFault] = useState<NameFault | null>(null);

  function submit() {
    const name = tidyName(typed);
    const found = nameFault(wardrobe, name, current);
    setFault(found);
    if (found) return;
    onName(name);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button tone="primary" label={LOOKS.save} onPress={submit} />}
    >
      <Field
        autoFocus
        label={LOOKS.name}
        value={typed}
        error={fault && LOOKS.nameFaults[fault]}
        // Past the limit, so that a long paste is refused rather than quietly cut to fit.
        maxLength={4 * MAX_LOOK_NAME}
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
