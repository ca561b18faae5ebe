import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { palettes } from './palettes';
import { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';

function TitleInput(): ReactElement {
  const [title, setTitle] = useState('');
  const style = { color: useTheme().colors.foreground };
  return <TextInput aria-label="Title" value={title} onChangeText={setTitle} style={style} />;
}

function createForm(preference: ThemePreference): ReactElement {
  return (
    <ThemeProvider preference={preference}>
      <TitleInput />
    </ThemeProvider>
  );
}

test('a theme change recolors a half-filled form and keeps its input', () => {
  render(createForm('light'));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Reading ch');

  screen.rerender(createForm('dark'));

  expect(screen.getByLabelText('Title')).toHaveStyle({ color: palettes.dark.foreground });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Reading ch');
});
