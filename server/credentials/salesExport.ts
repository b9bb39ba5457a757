import { sql } from 'drizzle-orm';

import type { CsvExport } from '../admin/exportCommand';
import { customers } from '../customers/tables';
import type { Transaction } from '../database/connection';
import { orders } from '../orders/tables';
import { RESTORE_DATA_SQL } from './restoreData';
import { credentials } from './tables';

// The first seven columns and the last are those of `import credentials`.
const COLUMNS = {
  customer_number: customers.number,
  number: credentials.number,
  product_code: credentials.productCode,
  valid_from: credentials.validFrom,
  valid_to: credentials.validTo,
  issue_date: credentials.issueDate,
  paper: sql`case when ${credentials.isPaper} then 'yes' else 'no' end`,
  name: customers.name,
  dob: customers.dob,
  residency: customers.residency,
  type: credentials.type,
  status: credentials.status,
  price: sql`round((${orders.items} -> (item_number::integer - 1) ->> 'price')::numeric / 100, 2)`,
  order_id: orders.id,
  payment_reference: orders.paymentRef,
  restore_data: RESTORE_DATA_SQL,
};

async function* readSales(transaction: Transaction): AsyncGenerator<object> {
  const selectList = Object.entries(COLUMNS).map(
    ([name, expression]) => sql`${expression} as ${sql.identifier(name)}`,
  );
  // An order's credential ids are in the order of its items.
  await transaction.execute(sql`
    declare sales cursor for
    select ${sql.join(selectList, sql`, `)} from ${orders}
    cross join unnest(${orders.credentialIds}) with ordinality as item(credential_id, item_number)
    join ${credentials} on ${credentials.id} = credential_id
    join ${customers} on ${customers.id} = ${credentials.customerId}
    order by ${orders.createdAt}, ${orders.id}, item_number`);
  while (true) {
    const { rows } = await transaction.execute(sql`fetch 2000 from sales`);
    if (rows.length === 0) return;
    yield* rows;
  }
}

export function createSalesExport(): CsvExport {
  return { columnNames: Object.keys(COLUMNS), readRows: readSales };
}
