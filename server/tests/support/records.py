def create_record(record_id="bill-1", **fields):
    defaults = {"table": "bills", "updatedAt": 100, "deleted": False, "data": {"totalPaise": 8400}}
    return {"id": record_id, **defaults, **fields}


def create_records(count, prefix="bill", **fields):
    return [create_record(f"{prefix}-{index}", **fields) for index in range(count)]


def create_nested_list(depth):
    value = []
    for _ in range(depth - 1):
        value = [value]
    return value


def get_ids(records):
    return [record["id"] for record in records]
