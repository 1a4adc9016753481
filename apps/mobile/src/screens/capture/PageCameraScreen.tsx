import { Button, EmptyState, LoadingState, PlainHeader, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { showErrorToast } from '../../stores/toastStore';
import { PageCamera } from './PageCamera';
import { useCameraAccess } from './useCameraAccess';

export const PageCameraScreen = ({ route, navigation }: ScreenProps<'PageCamera'>) => {
  const { openSettings } = useServices();
  const { access, reportFailure } = useCameraAccess();
  const close = () => navigation.goBack();
  if (access === 'allowed')
    return <PageCamera {...route.params} onFailure={reportFailure} onClose={close} />;

  const otherWays = <Button label="Use photos or a file" kind="outline" onPress={close} />;
  return (
    <Screen header={<PlainHeader title="Camera" />}>
      {access === 'asking' && <LoadingState label="Opening the camera" />}
      {access === 'refused' && (
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message="To photograph pages, allow Evenhand to use the camera in Settings."
        >
          <Button
            label="Open Settings"
            icon="settings-outline"
            onPress={() => openSettings().catch(showErrorToast)}
          />
          {otherWays}
        </EmptyState>
      )}
      {access === 'unavailable' && (
        <EmptyState
          icon="camera-outline"
          tone="amber"
          title="The camera did not start"
          message="Another app may be using it, or this device may not have one."
        >
          {otherWays}
        </EmptyState>
      )}
    </Screen>
  );
};
