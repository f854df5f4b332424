UPDATE customers SET order_count = (
  SELECT count(*) FROM orders
  WHERE business_id = customers.business_id AND buyer_phone = customers.phone AND status <> 'cancelled'
);
