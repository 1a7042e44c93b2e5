import { View } from 'react-native';

import { MAX_WAVEFORM_LEVEL } from '@domain/chat';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;

interface Props {
  levels: readonly number[];
  color: string;
  /** Bars past this fraction are dimmed. */
  progress?: number;
}

/** The loudness of a recording, as bars spread over the available width. */
export function Waveform({ levels, color, progress = 1 }: Props) {
  return (
    <View aria-hidden className="h-6 flex-1 flex-row items-center justify-between overflow-hidden">
      {levels.map((level, index) => (
        <View
          key={index}
          style={{
            width: 3,
            borderRadius: 2,
            height: Math.max((level / MAX_WAVEFORM_LEVEL) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
            backgroundColor: color,
            opacity: index < progress * levels.length ? 1 : 0.35,
          }}
        />
      ))}
    </View>
  );
}
