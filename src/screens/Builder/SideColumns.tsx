import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import type { ResolvedDraft } from '../../trade/resolveDraft';
import SideColumn from './SideColumn';

// Leaves the next column peeking in at every common phone width.
const COLUMN_WIDTH = 208;
const COLUMN_GAP = 10;

interface SideColumnsProps {
  draft: ResolvedDraft;
}

/** Two teams share the width. More teams scroll sideways. */
export default function SideColumns({ draft }: SideColumnsProps) {
  const { sides } = draft;
  const scrollRef = useRef<ScrollView>(null);
  const previousSideCount = useRef(sides.length);

  useEffect(() => {
    if (sides.length > previousSideCount.current) {
      // Waits for the new column's layout.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
    previousSideCount.current = sides.length;
  }, [sides.length]);

  if (sides.length === 2) {
    return (
      <View className="flex-row gap-2.5">
        {sides.map(side => (
          <View key={side.teamKey} className="flex-1">
            <SideColumn draft={draft} side={side} />
          </View>
        ))}
      </View>
    );
  }
  return (
    <View className="-mx-5">
      <ScrollView
        ref={scrollRef}
        horizontal
        snapToInterval={COLUMN_WIDTH + COLUMN_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row px-5" style={{ gap: COLUMN_GAP }}>
          {sides.map(side => (
            <View key={side.teamKey} style={{ width: COLUMN_WIDTH }}>
              <SideColumn draft={draft} side={side} />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
