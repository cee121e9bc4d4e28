import { styled, View, type GetProps } from '@tamagui/core';

export const YStack = styled(View, { flexDirection: 'column' });

export const XStack = styled(View, { flexDirection: 'row', alignItems: 'center' });

export const Card = styled(YStack, {
  backgroundColor: '$card',
  borderRadius: '$panel',
  padding: '$lg',
});

export type StackProps = GetProps<typeof YStack>;
