import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { Button, IconButton, SegmentedTabs, SwitchTile, TextField, ToolbarButton } from '.';

const CONTROLS = [
  ['Button', 'button', props => <Button label="Name" {...props} />],
  ['small Button', 'button', props => <Button label="Name" size="small" {...props} />],
  ['text Button', 'button', props => <Button label="Name" variant="text" {...props} />],
  ['IconButton', 'button', props => <IconButton icon="x" label="Name" {...props} />],
  ['ToolbarButton', 'button', props => <ToolbarButton icon="mic" label="Name" {...props} />],
  [
    'SwitchTile',
    'switch',
    ({ onPress, ...props }) => (
      <SwitchTile icon="hand" title="Name" status="On" value onValueChange={onPress} {...props} />
    ),
  ],
];

function getDeclaredHeight(element) {
  const heights = element
    .findAll(node => node.type === 'View')
    .map(node => StyleSheet.flatten(node.props.style))
    .map(style => style?.minHeight ?? style?.height ?? 0);
  return Math.max(...heights);
}

function getStyles() {
  return screen.root
    .findAll(node => node.type === 'View')
    .map(node => StyleSheet.flatten(node.props.style));
}

describe.each(CONTROLS)('%s', (_name, role, Control) => {
  const getControl = () => screen.getByRole(role, { name: 'Name' });

  test('is pressed through its role and label', async () => {
    const onPress = jest.fn();
    render(<Control onPress={onPress} />);
    await userEvent.press(getControl());
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('reports that it is disabled, and ignores a press', async () => {
    const onPress = jest.fn();
    render(<Control onPress={onPress} isDisabled />);
    await userEvent.press(getControl());
    expect(getControl()).toBeDisabled();
    expect(onPress).not.toHaveBeenCalled();
  });

  test('is tall enough for a thumb', () => {
    render(<Control />);
    expect(getDeclaredHeight(getControl())).toBeGreaterThanOrEqual(sizes.touchTarget);
  });

  test('shows its press', () => {
    render(<Control />);
    const restingStyles = getStyles();
    fireEvent(getControl(), 'responderGrant', {
      persist() {},
      nativeEvent: {},
      currentTarget: null,
    });
    expect(getStyles()).not.toEqual(restingStyles);
  });
});

test('a loading button is busy and ignores a press', async () => {
  const onPress = jest.fn();
  render(<Button label="Sign in" isLoading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a switch reports its value and asks for the opposite one', async () => {
  const onValueChange = jest.fn();
  render(<SwitchTile icon="hand" title="Hands" value onValueChange={onValueChange} />);
  await userEvent.press(screen.getByRole('switch', { checked: true }));
  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('tabs report the selected tab and the pressed key', async () => {
  const onSelect = jest.fn();
  const tabs = [
    { key: 'chat', label: 'Chat' },
    { key: 'roster', label: 'Roster' },
  ];
  render(<SegmentedTabs tabs={tabs} selectedKey="chat" onSelect={onSelect} />);
  await userEvent.press(screen.getByRole('tab', { selected: false }));
  expect(onSelect).toHaveBeenCalledWith('roster');
});

test('a password is hidden until the user shows it', async () => {
  render(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
