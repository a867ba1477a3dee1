import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

type Element = typeof screen.root;

/** Apple's Human Interface Guidelines and Material Design, in points. */
const MIN_TARGET_SIZE = Platform.OS === 'ios' ? 44 : 48;

function isHostElement(element: Element): boolean {
  return typeof element.type === 'string';
}

function isTextInput({ props }: Element): boolean {
  return props.onChangeText !== undefined;
}

function isControl(element: Element): boolean {
  const { accessible, onClick, onPress, onAccessibilityAction } = element.props;
  const isPressable = accessible !== false && Boolean(onClick ?? onPress ?? onAccessibilityAction);
  return isHostElement(element) && (isPressable || isTextInput(element));
}

/** Returns what a screen reader says for `node`: its label, or else the labels of its children. */
function getLabel(node: Element | string): string {
  if (typeof node === 'string') return node;
  const { props, children } = node;
  if (props['aria-hidden'] ?? props.accessibilityElementsHidden) return '';
  return props['aria-label'] ?? props.accessibilityLabel ?? children.map(getLabel).join(' ').trim();
}

/** The test renderer has no layout, so this is the largest size that a style in `control` guarantees. */
function getMinimumSize(control: Element, styleNames: readonly string[]): number {
  const sizes = control
    .findAll(isHostElement)
    .flatMap(({ props }) => styleNames.map((name) => StyleSheet.flatten(props.style)?.[name]));
  return Math.max(0, ...sizes.filter((size) => typeof size === 'number'));
}

/** The width of a control with text, or of a flexible one, depends on layout. */
function hasDynamicWidth(control: Element): boolean {
  const textElements = control.findAll(
    (element) => String(element.type) === 'Text' && getLabel(element) !== '',
  );
  const isFlexible = StyleSheet.flatten(control.props.style)?.flex > 0;
  return isTextInput(control) || textElements.length > 0 || isFlexible;
}

function listViolations(control: Element): string[] {
  const { role, accessibilityRole } = control.props;
  const label = getLabel(control);
  const height = getMinimumSize(control, ['height', 'minHeight']);
  const width = getMinimumSize(control, ['width', 'minWidth']);
  const violations: string[] = [];
  if (!(role ?? accessibilityRole) && !isTextInput(control)) violations.push('no role');
  if (label === '') violations.push('no label');
  if (height < MIN_TARGET_SIZE) violations.push(`a height of ${height}`);
  if (width < MIN_TARGET_SIZE && !hasDynamicWidth(control)) violations.push(`a width of ${width}`);
  return violations.map((violation) => `Control "${label}" has ${violation}`);
}

/** Describes each rendered control that lacks a role, a label or a large enough touch target. */
export function listControlViolations(): string[] {
  return screen.root.findAll(isControl).flatMap(listViolations);
}
