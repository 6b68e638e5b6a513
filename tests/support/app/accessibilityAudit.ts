import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** The system gives these their role. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function isNativeControl({ type }: ReactTestInstance) {
  return NATIVE_CONTROL_TYPES.includes(String(type));
}

/** `accessible={false}` marks an area that only enlarges the touch target of a control inside it. */
function isPressable({ type, props }: ReactTestInstance) {
  return typeof type === 'string' && Boolean(props.onClick ?? props.onPress) && props.accessible !== false;
}

function hasRoleAndLabel(control: ReactTestInstance) {
  const { props } = control;
  const hasRole = isNativeControl(control) || Boolean(props.role ?? props.accessibilityRole);
  return hasRole && Boolean(props['aria-label'] ?? props.accessibilityLabel);
}

function describeControl(control: ReactTestInstance) {
  const ownerNames = [];
  for (let owner = control.parent; owner && ownerNames.length < 6; owner = owner.parent) {
    if (typeof owner.type === 'function' && owner.type.name) ownerNames.push(owner.type.name);
  }
  return `${String(control.type)} in ${ownerNames.join(' < ')}`;
}

/** Describes each mounted control that lacks a role or a label. */
export function listUnlabelledControls(): string[] {
  return screen.UNSAFE_root.findAll((element) => isNativeControl(element) || isPressable(element))
    .filter((control) => !hasRoleAndLabel(control))
    .map(describeControl);
}
