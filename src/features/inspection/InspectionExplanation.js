import { selectLead } from '@chalkbell/client/classroom/selectors';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Dialog, Icon, IconTile } from '../../components';
import { colors, sizes, spacing, useLayout } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import { formatInterval } from './formatInterval';

const TITLE = 'About photo inspection';

function selectCameraText({ classroom, self, permissions }) {
  const interval = formatInterval(classroom.inspectionIntervalSec);
  if (self.classRole !== 'student') {
    return `Each student’s device takes a photo ${interval}. Teachers aren’t photographed.`;
  }
  return permissions?.hasCameraAccess === false
    ? 'Camera access is off, so no photos of you are taken.'
    : `Your front camera takes a photo ${interval}, only while this class is on your screen.`;
}

function selectAudienceText(state) {
  const lead = selectLead(state);
  return `Only the lead teacher${lead ? `, ${lead.displayName},` : ''} can see the photos.`;
}

export default function InspectionExplanation({ isVisible, onClose }) {
  const cameraText = useClassroom(selectCameraText);
  const audienceText = useClassroom(selectAudienceText);
  const isShort = useLayout().breakpoint === 'compactHeight';

  return (
    <Dialog
      isVisible={isVisible}
      label={TITLE}
      onDismiss={onClose}
      contentStyle={{ gap: isShort ? spacing.sm : spacing.md }}
    >
      <View style={styles.header}>
        <IconTile icon="camera" fill={colors.accentInspection} isOutlined />
        <AppText variant="heading" role="heading" style={styles.text}>
          {TITLE}
        </AppText>
      </View>
      <Fact icon="clock" text={cameraText} />
      <Fact icon="eye" text={audienceText} />
      <Fact
        icon="trash-2"
        text="Only the latest photo is kept. It is deleted when the class ends."
      />
      <Button
        label="Got it"
        size={isShort ? 'small' : 'regular'}
        accent={colors.accentInspection}
        onPress={onClose}
      />
    </Dialog>
  );
}

function Fact({ icon, text }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={sizes.icon} />
      <AppText color={colors.textSecondary} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
