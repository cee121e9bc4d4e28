import type { ReactElement } from 'react';
import type { Hunt } from '@rambla/core';
import { useHuntPlay } from '@/hooks/useHuntPlay';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { RootScreenProps } from '@/navigation/routes.types';
import { ClueView } from './ClueView';
import { FinishView } from './FinishView';
import { QuestionView } from './QuestionView';

interface HuntGameProps {
  hunt: Hunt;
  navigation: RootScreenProps<'Hunt'>['navigation'];
}

/** Shows the clue, the question or the finish. Only the clue uses the sensors. */
export function HuntGame({ hunt, navigation }: Readonly<HuntGameProps>): ReactElement {
  const play = useHuntPlay(hunt);
  const step = play.summary.currentStep;
  useKeepAwake(step !== undefined);

  const viewProps = { title: hunt.title, play, onBack: navigation.goBack };
  if (!step) {
    return (
      <FinishView
        {...viewProps}
        onPassportPress={() =>
          navigation.popTo('Tabs', { screen: 'Me', params: { section: 'passport' } })
        }
        onHuntsPress={() => navigation.popTo('Hunts')}
      />
    );
  }
  const StepView = play.hasArrived ? QuestionView : ClueView;
  return <StepView key={step.id} step={step} {...viewProps} />;
}
