import { type ReactElement, useEffect } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';

import { FLOATING_SHADOW } from '../dimensions';
import { useTheme } from '../theme-context';
import { ConfirmPrompt } from './confirm-prompt';
import { answerConfirmRequest, useOverlayStore } from './overlay-store';

function cancelRequest(): void {
  answerConfirmRequest(false);
}

/** Shows the confirmation that `useConfirm` requests while no sheet is open. */
export function ConfirmDialog(): ReactElement | null {
  const { tw } = useTheme();
  const request = useOverlayStore((state) => state.confirmRequest);

  useEffect(() => cancelRequest, []);

  if (!request || request.sheetId !== null) return null;
  // Without an animation the modal is gone at once, so iOS can present a sheet straight after the answer.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={request.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={cancelRequest}
    >
      <View style={tw`flex-1 items-center justify-center p-6`}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={cancelRequest}
          style={[tw`absolute inset-0 bg-black/60`, { outlineStyle: 'solid', outlineWidth: 0 }]}
        />
        <View
          style={[
            tw`max-h-full w-full max-w-100 rounded-3xl border border-border bg-raised`,
            FLOATING_SHADOW,
          ]}
        >
          <ScrollView>
            <ConfirmPrompt options={request} />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
