import { ScrollView } from 'react-native';
import { AppText } from '#shared/ui';

/** Rewraps each paragraph for the screen's width. iOS can leave a single, very tall text blank. */
export function LicenceText({ text }: { text: string }): React.JSX.Element {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return (
    <ScrollView contentContainerClassName="gap-3 px-5 pb-5">
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} selectable>
          {paragraph.trim().replace(/\s+/g, ' ')}
        </AppText>
      ))}
    </ScrollView>
  );
}
