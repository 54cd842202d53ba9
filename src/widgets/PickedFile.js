import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '../../rules/records';
import { sizeLabel } from '../utilities/recordLabels';
import { Card } from './Card';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { RecordThumbnail } from './RecordThumbnail';
import { Meta, Text } from './Text';

/** A file that is about to be sent. Left without a title, it takes `defaultTitle`. */
export const PickedFile = ({
  file: { uri, name, title, mime, sizeBytes },
  type,
  defaultTitle,
  onRemove,
  onChange,
}) => {
  const { t } = useTranslation('records');
  return (
    <Card>
      <Inline gap="medium">
        <RecordThumbnail uri={mime.startsWith('image/') && uri} type={type} size={60} />
        <Stack grow>
          <Text bold>{name}</Text>
          <Meta>{sizeLabel(sizeBytes)}</Meta>
        </Stack>
        <IconButton
          icon="delete"
          color="muted"
          label={t('queue.remove', { title: name })}
          onPress={onRemove}
        />
      </Inline>
      <Field
        label={t('form.title')}
        placeholder={defaultTitle}
        maxLength={MAX_TITLE_LENGTH}
        value={title}
        onChange={onChange}
      />
    </Card>
  );
};
