import Check from 'lucide-react-native/icons/check';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { PillButton } from '../../../components/Buttons/PillButton';
import { Tappable } from '../../../components/Buttons/Tappable';
import { usePalette, useSheet } from '../../../hooks/usePalette';
import { usePictureHeight } from '../../../hooks/usePictureHeight';
import { useStoreDispatch } from '../../../hooks/useStore';
import { visitSystemPage } from '../../../redux/thunks/trips';
import { cycle } from '../../../utils/lists';
import type { LockStep } from '../lockGuides';
import { LockSketch } from './LockSketch';
import { stepsSheet } from './LockSteps.styles';

export function LockSteps({ steps }: { steps: LockStep[] }) {
  const styles = useSheet(stepsSheet);
  const palette = usePalette();
  const dispatch = useStoreDispatch();
  const [current, setCurrent] = useState(0);
  const { title, text, scene } = cycle(steps, current);
  const sketchHeight = usePictureHeight(110, 250);

  return (
    <View style={styles.steps}>
      <View style={styles.trail}>
        {steps.map((step, index) => (
          <Fragment key={step.title}>
            {index > 0 && (
              <View style={[styles.link, index <= current && styles.reached]} />
            )}
            <Tappable
              testID={`lock-step-${index + 1}`}
              aria-label={`Step ${index + 1}: ${step.title}`}
              style={styles.stop}
              onPress={() => setCurrent(index)}
            >
              <View
                aria-hidden
                style={[styles.dot, index <= current && styles.reached]}
              >
                {index < current ? (
                  <Check size={18} strokeWidth={3} color={palette.onAccent} />
                ) : (
                  <AppText
                    variant="label"
                    tone={index === current ? 'onAccent' : 'ink'}
                    allowFontScaling={false}
                  >
                    {index + 1}
                  </AppText>
                )}
              </View>
            </Tappable>
          </Fragment>
        ))}
      </View>
      <View aria-hidden style={styles.sketch}>
        <LockSketch scene={scene} height={sketchHeight} />
      </View>
      <View aria-live="polite" style={styles.words}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText tone="muted">{text}</AppText>
      </View>
      <View style={styles.buttons}>
        {current === 0 && (
          <PillButton
            look="soft"
            label="Open Settings"
            style={styles.button}
            onPress={() => dispatch(visitSystemPage('lockSettings'))}
          />
        )}
        {current < steps.length - 1 && (
          <PillButton
            testID="lock-next"
            look="soft"
            label="Next step"
            style={styles.button}
            onPress={() => setCurrent(current + 1)}
          />
        )}
      </View>
    </View>
  );
}
