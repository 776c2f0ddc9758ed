import { useState } from 'react';

import { MAX_TAG_NAME_LENGTH, MAX_TAGS_PER_ITEM } from '@/constants/limits';
import { useTags } from '@/hooks/use-tags';
import { TAG_LIMIT_MESSAGE } from '@/services/items/item-fields';
import { normalizeTagName, parseTagName, suggestTags } from '@/services/tags/tag-names';
import { removeDuplicates } from '@/utils/collections';
import { getUserMessage } from '@/utils/user-error';

import { formatTag } from '../items/item-labels';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipRow';
import { Text } from '../ui/Text';
import { FieldError, TextField } from '../ui/TextField';

const COUNTER_MIN_TAG_COUNT = 16;

interface TagPickerProps {
  tagNames: string[];
  /** Owned by the form, so that saving includes a tag that is typed but not yet added. */
  input: string;
  suggestionCount?: number;
  onChange: (tagNames: string[]) => void;
  onInputChange: (input: string) => void;
}

export function appendTypedTag(tagNames: string[], input: string): string[] {
  const name = normalizeTagName(input);
  return name === '' ? tagNames : removeDuplicates([...tagNames, name]);
}

export function TagPicker(props: TagPickerProps) {
  const { tagNames, input, suggestionCount = 3, onChange, onInputChange } = props;
  const [isTyping, setIsTyping] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const suggestedNames = suggestTags(useTags().data ?? [], input)
    .slice(0, suggestionCount)
    .map((tag) => tag.name);

  function addTag(text: string): void {
    if (tagNames.length >= MAX_TAGS_PER_ITEM) return setErrorMessage(TAG_LIMIT_MESSAGE);
    try {
      onChange(appendTypedTag(tagNames, parseTagName(text)));
      changeInput('');
    } catch (error) {
      setErrorMessage(getUserMessage(error, 'That tag couldn’t be added.'));
    }
  }

  function toggleTag(name: string): void {
    if (!tagNames.includes(name)) return addTag(name);
    setErrorMessage(null);
    onChange(tagNames.filter((other) => other !== name));
  }

  function changeInput(text: string): void {
    setErrorMessage(null);
    onInputChange(text);
  }

  return (
    <>
      <ChipGroup>
        {/* Suggestions come first, so that a chip stays under the finger that toggled it. */}
        {removeDuplicates([...suggestedNames, ...tagNames]).map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={formatTag(name)}
            isSelected={tagNames.includes(name)}
            onPress={() => toggleTag(name)}
          />
        ))}
        {!isTyping && <Chip icon="plus" label="New tag" onPress={() => setIsTyping(true)} />}
      </ChipGroup>
      {isTyping && (
        <TextField
          label="Tag name"
          placeholder="Type a tag, then press return"
          autoFocus
          autoCapitalize="none"
          submitBehavior="submit"
          returnKeyType="done"
          lengthLimit={MAX_TAG_NAME_LENGTH}
          value={input}
          onChangeText={changeInput}
          onSubmitEditing={() => (input.trim() === '' ? setIsTyping(false) : addTag(input))}
        />
      )}
      {tagNames.length >= COUNTER_MIN_TAG_COUNT && (
        <Text variant="caption" color="onSurfaceVariant">
          {`${tagNames.length} / ${MAX_TAGS_PER_ITEM} tags`}
        </Text>
      )}
      <FieldError message={errorMessage} />
    </>
  );
}
