import { act, renderHook } from '@testing-library/react-native';

import { useSelection } from './useSelection';

function renderSelection() {
  return renderHook(useSelection, { initialProps: { search: 'kiln' } });
}

describe('useSelection', () => {
  it('keeps rows that were selected on another page', () => {
    const { result } = renderSelection();

    act(() => result.current.setSelected({ ids: ['a'], isSelected: true, pageIds: ['a', 'b'] }));
    act(() => result.current.setSelected({ ids: ['c'], isSelected: true, pageIds: ['c', 'd'] }));

    expect(result.current.ids).toEqual(['a', 'c']);
  });

  it('ends Select all when a row is deselected', () => {
    const { result } = renderSelection();
    act(() => result.current.selectAll());

    act(() => result.current.setSelected({ ids: ['a'], isSelected: false, pageIds: ['a', 'b'] }));

    expect(result.current).toMatchObject({ isAllSelected: false, ids: ['b'] });
  });

  it('ends Select all when the filters change', () => {
    const { result, rerender } = renderSelection();
    act(() => result.current.selectAll());

    rerender({ search: '' });

    expect(result.current.isAllSelected).toBe(false);
  });
});
