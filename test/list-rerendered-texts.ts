import { screen } from '@testing-library/react-native';

function listTextProps() {
  return screen.root
    .findAll(({ type, props }) => String(type) === 'Text' && typeof props.children === 'string')
    .map(({ props }) => props);
}

/** Returns the texts that rendered during `action`: a render gives a text a new props object. */
export async function listRerenderedTexts(action: () => unknown): Promise<string[]> {
  const previousProps = new Set(listTextProps());
  await action();
  return listTextProps()
    .filter((props) => !previousProps.has(props))
    .map(({ children }) => children);
}
