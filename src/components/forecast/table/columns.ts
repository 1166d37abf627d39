import { StyleSheet } from 'react-native';

/** The columns' widths and alignments, shared by the header and the rows. */
export const columnStyles = StyleSheet.create({
  time: { flex: 1.1, flexDirection: 'row', alignItems: 'baseline' },
  weather: { flex: 0.8, alignItems: 'center' },
  temperature: { flex: 1.05, alignItems: 'flex-end' },
  precipitation: { flex: 1.05, alignItems: 'flex-end' },
  probability: { flex: 1.25, alignItems: 'flex-end' },
  wind: { flex: 1.55, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
