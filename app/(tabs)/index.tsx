import { CorkTexture } from '@/components/ui/cork-texture';
import { FramedScreen } from '@/components/ui/framed-screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function BoardRoute() {
  return (
    <FramedScreen
      header={<ScreenHeader title="Pinfolk" isOnWood />}
      toastOffset={0}
    >
      <CorkTexture width={500} height={1000} />
    </FramedScreen>
  );
}
