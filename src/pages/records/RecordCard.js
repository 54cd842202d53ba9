import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { extensionOf } from '../../../rules/recordFiles';
import { fetchKeptFile } from '../../actions/fetchRecordFile';
import { useMembersQuery } from '../../api/members';
import { colors, spacing } from '../../globalStyles';
import { useFetchedFile } from '../../hooks/useFetchedFile';
import { useFormat } from '../../localization/useFormat';
import { useServices } from '../../services/ServicesContext';
import { dotted } from '../../utilities/dotted';
import { sizeLabel } from '../../utilities/recordLabels';
import { Card } from '../../widgets/Card';
import { DarkScreen } from '../../widgets/DarkScreen';
import { Facts } from '../../widgets/Facts';
import { FileViewer } from '../../widgets/FileViewer';
import { Stack } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { Loaded } from '../../widgets/Loaded';
import { Tap } from '../../widgets/Tap';
import { Heading } from '../../widgets/Text';

const Preview = ({ file, title }) => {
  const { t } = useTranslation('records');
  const [isOpen, setIsOpen] = useState(false);
  const viewer = { file: file.data, label: title, Pdf: useServices().views.Pdf };

  if (!file.data) {
    return (
      <Stack grow justify="center" padding="medium">
        {file.error ? (
          <Loaded query={file} />
        ) : (
          <ActivityIndicator aria-label={t('common:loading')} />
        )}
      </Stack>
    );
  }
  return (
    <>
      <FileViewer {...viewer} />
      <Tap
        aria-label={t('viewer.open')}
        pressedFill="scrim"
        onPress={() => setIsOpen(true)}
        style={[StyleSheet.absoluteFill, styles.opener]}
      >
        <Leaf icon="zoomIn" size={40} />
      </Tap>
      {isOpen && (
        <DarkScreen title={title} onClose={() => setIsOpen(false)}>
          <FileViewer isZoomable {...viewer} />
        </DarkScreen>
      )}
    </>
  );
};

/** The paper itself, which opens to the full screen, over what is known of it. */
export const RecordCard = ({ record }) => {
  const { t } = useTranslation('records');
  const format = useFormat();
  const dispatch = useDispatch();
  const member = useMembersQuery().data?.find(({ id }) => id === record.memberId);
  const file = useFetchedFile(record.id, () => dispatch(fetchKeptFile(record, 'view')));
  const kind = extensionOf(record.mime).toUpperCase();

  return (
    <Card isList>
      <View style={styles.preview}>
        <Preview file={file} title={record.title} />
      </View>
      <Stack gap="small" padding="medium">
        <Heading variant="h3">{record.title}</Heading>
        <Facts
          facts={[
            { label: t('record.for'), value: member && format.memberName(member) },
            { label: t('record.date'), value: format.date(record.date) },
            { label: t('record.sender'), value: record.senderName },
            {
              label: t('record.file'),
              value: dotted(kind, sizeLabel(record.sizeBytes), file.data && t('viewer.kept')),
            },
          ]}
        />
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  preview: { minHeight: 280, backgroundColor: colors.strip },
  opener: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.medium },
});
