import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import {type ReactElement, useState} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollPage} from '../../components/ScrollPage';
import type {WatchHistory} from '../../domain/watchHistory/parseHistory';
import type {ScreenProps} from '../../navigation/routes';
import type {HistoryMatches} from '../../services/matchHistory';
import {tints} from '../../styles/theme';
import {ChooseFileStep} from './ChooseFileStep';
import {MatchStep} from './MatchStep';
import {PreviewStep} from './PreviewStep';

type Step =
  | {name: 'chooseFile'}
  | {name: 'match'; history: WatchHistory}
  | {name: 'preview'; history: WatchHistory; result: HistoryMatches}
  | {name: 'done'; summary: string};

export function ImportHistoryScreen({navigation}: ScreenProps<'ImportHistory'>): ReactElement {
  const [step, setStep] = useState<Step>({name: 'chooseFile'});
  const resetStep = (): void => setStep({name: 'chooseFile'});
  return (
    <Screen tint={tints.teal} tintOpacity={0.7}>
      <ScreenHeader title="Import watch history" />
      {step.name === 'chooseFile' && (
        <ChooseFileStep onParsed={history => setStep({name: 'match', history})} />
      )}
      {step.name === 'match' && (
        <MatchStep
          history={step.history}
          onMatched={result => setStep({...step, name: 'preview', result})}
          onCancel={resetStep}
        />
      )}
      {step.name === 'preview' && (
        <PreviewStep
          {...step.result}
          skippedRowCount={step.history.skippedRowCount}
          onImported={summary => setStep({name: 'done', summary})}
          onCancel={resetStep}
        />
      )}
      {step.name === 'done' && (
        <ScrollPage>
          <EmptyState
            icon={CheckCircleIcon}
            message="History imported"
            detail={`${step.summary} now shape your picks.`}
            action={{label: 'Done', onPress: () => navigation.goBack()}}
          />
        </ScrollPage>
      )}
    </Screen>
  );
}
