import { useState } from 'react';

import { MAX_URL_LENGTH } from '@/constants/limits';
import { runAction } from '@/hooks/run-action';
import { useServices } from '@/hooks/use-services';
import { findTypedLink } from '@/services/links/find-link';
import { formatNumber } from '@/utils/text';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface LinkEntryProps {
  isAfterShare: boolean;
  onSubmit: (url: string) => void;
}

/** A step of its own, so that no half-typed address is ever requested. */
export function LinkEntry({ isAfterShare, onSubmit }: LinkEntryProps) {
  const { clipboard } = useServices().device;
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitText(text: string): void {
    const link = findTypedLink(text);
    if (link) onSubmit(link.url);
    else if (text.length <= MAX_URL_LENGTH)
      setErrorMessage('Enter a web address, like example.net.');
    else setErrorMessage(`A link can have up to ${formatNumber(MAX_URL_LENGTH)} characters.`);
  }

  // Read only on a tap, because iOS asks the user each time.
  async function pasteLink(): Promise<void> {
    const link = findTypedLink(await clipboard.getText());
    if (link) onSubmit(link.url);
    else setErrorMessage('There is no link on the clipboard.');
  }

  return (
    <>
      {isAfterShare && (
        <Text color="onSurfaceVariant">
          What you shared has no web address in it. Copy the link and paste it here.
        </Text>
      )}
      <TextField
        label="Link"
        placeholder="Paste or type a link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!isAfterShare}
        returnKeyType="next"
        value={input}
        errorMessage={errorMessage}
        onChangeText={(text) => {
          setInput(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={() => submitText(input)}
      />
      <ButtonRow>
        <Button
          label="Paste"
          icon="clipboard"
          variant="outlined"
          onPress={() => void runAction(pasteLink, 'The clipboard couldn’t be read.')}
        />
        <Button label="Continue" onPress={() => submitText(input)} />
      </ButtonRow>
    </>
  );
}
