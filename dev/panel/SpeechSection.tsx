import { useState, type ReactElement } from 'react';
import { Button, Text } from 'react-native';
import type { FakeSpeechRecognizer } from '../fakes/FakeSpeechRecognizer';
import { PanelInput, PanelSection } from './PanelControls';

export function SpeechSection({ speechRecognizer }: { speechRecognizer: FakeSpeechRecognizer }): ReactElement {
  const [transcript, setTranscript] = useState('ba gói mì Hảo Hảo, hai lon cô ca, một bó rau mười nghìn');
  const [isDenied, setIsDenied] = useState(false);

  function changeTranscript(text: string): void {
    setTranscript(text);
    speechRecognizer.speakPartially(text);
  }

  function togglePermission(): void {
    speechRecognizer.permission = isDenied ? 'granted' : 'blocked';
    setIsDenied(!isDenied);
  }

  return (
    <PanelSection title="Microphone">
      <Text>Tap the microphone in Sell, then send a transcript.</Text>
      <PanelInput aria-label="Transcript" multiline value={transcript} onChangeText={changeTranscript} />
      <Button title="Say it" onPress={() => speechRecognizer.speak(transcript)} />
      <Button title="Fail the recognition" onPress={() => speechRecognizer.failRecognition()} />
      <Button title={isDenied ? 'Grant the permission' : 'Deny the permission'} onPress={togglePermission} />
    </PanelSection>
  );
}
