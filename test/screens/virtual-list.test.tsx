import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test("ignores a row's layout event that arrives after a search has removed the row", async () => {
  const { user } = await renderApp({ path: '/order?id=new-order' });
  const handleLayout = findLayoutHandler(await screen.findByText('Coffee'));

  await user.type(screen.getByRole('searchbox'), 'idli');

  expect(screen.queryByText('Coffee')).not.toBeOnTheScreen();
  expect(() =>
    handleLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 160, height: 88 } } }),
  ).not.toThrow();
});
