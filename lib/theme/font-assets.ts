import poppinsMedium from '@/assets/fonts/Poppins-Medium.ttf';
import poppinsRegular from '@/assets/fonts/Poppins-Regular.ttf';
import poppinsSemiBold from '@/assets/fonts/Poppins-SemiBold.ttf';
import shantellSansMedium from '@/assets/fonts/ShantellSans-Medium.ttf';
import shantellSansSemiBold from '@/assets/fonts/ShantellSans-SemiBold.ttf';
import type { FontFamily } from '@/lib/theme/typography';

export const FONT_ASSETS: Record<FontFamily, number> = {
  'Poppins-Regular': poppinsRegular,
  'Poppins-Medium': poppinsMedium,
  'Poppins-SemiBold': poppinsSemiBold,
  'ShantellSans-Medium': shantellSansMedium,
  'ShantellSans-SemiBold': shantellSansSemiBold,
};
