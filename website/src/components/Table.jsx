import Card from './Card.jsx';

const CELL_CLASSES = 'px-2 first:pl-4 last:pr-3 medium:px-3 medium:first:pl-5';

/**
 * Each of `columns` is `{key, header, renderCell(row), className?, isHeaderHidden?}`. To fit a phone,
 * give the lesser columns `className: 'max-medium:hidden'` and repeat their facts in the first.
 */
export default function Table({ label, columns, rows, getRowKey }) {
  return (
    <Card className="overflow-hidden">
      <table aria-label={label} className="w-full text-left">
        <thead>
          <tr>
            {columns.map(({ key, header, isHeaderHidden, className = '' }) => (
              <th
                key={key}
                scope="col"
                className={`h-12 text-overline whitespace-nowrap text-text-secondary uppercase ${CELL_CLASSES} ${className}`}
              >
                <span className={isHeaderHidden ? 'sr-only' : undefined}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(row => (
            <tr key={getRowKey(row)} className="border-t-thin border-divider hover:bg-background">
              {columns.map(({ key, renderCell, className = '' }) => (
                <td key={key} className={`py-2.5 ${CELL_CLASSES} ${className}`}>
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </Card>
  );
}
