import React, { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { text } from '../config/text';
import { palette, radius, space, TOUCH_TARGET } from '../config/theme';
import { useForegroundCount } from '../hooks/useForegroundCount';
import { useServices } from '../hooks/useServices';
import type { Project } from '../types/model';
import { describeProblem } from '../utils/describeProblem';
import AppText from './AppText';
import Chip from './Chip';
import Icon from './Icon';
import Tappable from './Tappable';

interface Props {
  project: Project;
  onOpen(): void;
  onRemove(): void;
}

const ProjectCard: React.FC<Props> = ({ project, onOpen, onRemove }) => {
  const { library } = useServices();
  const foregroundCount = useForegroundCount();
  const [thumbnail, setThumbnail] = useState<{ uri?: string; trouble?: string }>({});
  const { sourceAssetId, faces, lastOpenedAt } = project;
  const date = new Date(lastOpenedAt).toLocaleDateString();

  useEffect(() => {
    library.thumbnail(sourceAssetId).then(
      uri => setThumbnail({ uri }),
      error => setThumbnail({ trouble: describeProblem(error).title }),
    );
  }, [library, sourceAssetId, foregroundCount]);

  return (
    <View style={styles.card}>
      <Tappable label={thumbnail.trouble ?? text.home.project(faces.length, date)} onPress={onOpen}>
        <View style={styles.picture}>
          {thumbnail.uri && (
            <Image source={{ uri: thumbnail.uri }} style={StyleSheet.absoluteFill} />
          )}
          {thumbnail.trouble && <Icon name="image" size={32} tone="inkQuiet" />}
        </View>
        <View style={styles.caption}>
          <AppText variant="strong">{thumbnail.trouble ?? text.home.faces(faces.length)}</AppText>
          <AppText variant="small" tone="inkQuiet">
            {date}
          </AppText>
        </View>
      </Tappable>
      <Chip
        iconOnly
        icon="trash-can"
        label={text.home.removeProject(faces.length, date)}
        style={styles.remove}
        onPress={onRemove}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: palette.raised,
  },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.control,
  },
  caption: { padding: space.medium, paddingRight: TOUCH_TARGET },
  remove: { position: 'absolute', bottom: space.medium, right: 0, backgroundColor: palette.raised },
});

export default ProjectCard;
