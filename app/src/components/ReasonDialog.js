import { useState } from 'react';
import { useAction } from '../hooks/useAction';
import { useLocale } from '../hooks/useLocale';
import { Dialog } from './Dialog';
import { Field } from './Field';

/** Asks why, runs `action(phone, reason)`, and closes with its result. */
export function ReasonDialog({ title, message, confirmLabel, action, onClose }) {
  const { t } = useLocale();
  const [reason, setReason] = useState('');
  const { run, busy, problems } = useAction(action);

  async function confirm() {
    const result = await run(reason);
    if (result) onClose(result);
  }

  return (
    <Dialog
      title={title}
      message={message}
      tone="warning"
      actions={[{ label: confirmLabel, kind: 'danger', busy, onPress: confirm }]}
      onClose={() => onClose()}
    >
      <Field
        label={t('common.reason')}
        value={reason}
        problem={problems.reason}
        onChangeText={setReason}
        onSubmitEditing={confirm}
      />
    </Dialog>
  );
}
