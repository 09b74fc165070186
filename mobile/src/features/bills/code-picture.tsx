import type { CodeDrawing } from '@minha-luz/core/formats/code-drawings';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface CodePictureProps {
  label: string;
  drawing: CodeDrawing;
  style: StyleProp<ViewStyle>;
}

/** Black on white in the dark theme too, since scanners read nothing else. */
export function CodePicture({ label, drawing, style }: CodePictureProps): ReactNode {
  const viewBox = `0 0 ${drawing.width} ${drawing.height}`;
  return (
    <View accessible role="img" aria-label={label} style={[styles.paper, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        <Path d={drawing.path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: 'white', borderRadius: 8 },
});
