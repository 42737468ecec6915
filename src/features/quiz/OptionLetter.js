import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';

export function getOptionLetter(index) {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

export default function OptionLetter({ index, fill }) {
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <AppText variant="buttonSmall" allowFontScaling={false}>
        {getOptionLetter(index)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
