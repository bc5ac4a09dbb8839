openapi: 3.0.3
info:
  title: Raseed API
  version: 1.0.0
  description: Sign-in and backup. Times are epoch milliseconds.
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: |-
        Deletes the account and its devices now, and its records in a background task.

        A repeat after a lost response gives 401 `account_not_found`.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`token_missing`, `token_invalid`, `token_expired`, `device_revoked`,
            `account_not_found`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/otp/request:
    post:
      operationId: requestOtp
      description: Sends a 6-digit code that lasts 5 minutes and works once.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OtpRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the request can succeed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`resend_too_soon`, `phone_locked`, `rate_limited`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`sms_unavailable`, `service_unavailable`'
  /auth/otp/verify:
    post:
      operationId: verifyOtp
      description: |-
        Signs a device in, and creates the account if the number has none.

        The client must store the returned `accountId`, `deviceId` and `billSeries`. They differ
        from its own if the server's database was restored from a backup older than the device.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OtpVerification'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `code_incorrect`, `code_expired`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`series_exhausted`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the request can succeed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`phone_locked`, `rate_limited`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /devices:
    get:
      operationId: listDevices
      description: Lists the account's signed-in devices, oldest first.
      tags:
      - devices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`token_missing`, `token_invalid`, `token_expired`, `device_revoked`,
            `account_not_found`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /devices/{id}:
    delete:
      operationId: revokeDevice
      description: Invalidates every token of one of the account's devices, which
        may be the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`token_missing`, `token_invalid`, `token_expired`, `device_revoked`,
            `account_not_found`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /health:
    get:
      operationId: getHealth
      description: Checks that the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /sync/pull:
    get:
      operationId: pullRecords
      description: |-
        Returns a page of records in the order in which the server stored them.

        A cursor is the server's change time, not a record's `updatedAt`. To restore:

        1. Pull with `limit=1`, and keep `latestCursor` as `start`.
        2. Pull the current-state tables from `since=0` with `tombstonesSince=start` until
           `hasMore` is false. The last `nextCursor` is that group's forward cursor.
        3. Pull the history tables with `before=start+1`, then `before=nextCursor`. That group's
           forward cursor is `start`.
        4. Continue step 3 in the background, with `includeCount=true` once for the progress.
      parameters:
      - in: query
        name: before
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        description: Returns changes before this cursor, newest first. `nextCursor`
          is then the next `before`.
      - in: query
        name: includeCount
        schema:
          type: boolean
        description: Fills `remainingCount`, at a cost that grows with the count.
      - in: query
        name: limit
        schema:
          type: integer
          minimum: 1
        description: A page also ends at 1000 records or 2097152 bytes of data, so
          only `hasMore` marks the last page.
      - in: query
        name: since
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        description: Returns changes after this cursor. Defaults to 0.
      - in: query
        name: tables
        schema:
          type: string
          pattern: ^[A-Za-z][A-Za-z0-9_]{0,63}(,[A-Za-z][A-Za-z0-9_]{0,63})*$
          minLength: 1
        description: Comma-separated table names. Defaults to all tables.
      - in: query
        name: tombstonesSince
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        description: Omits deleted records up to and including this cursor.
      tags:
      - sync
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`token_missing`, `token_invalid`, `token_expired`, `device_revoked`,
            `account_not_found`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /sync/push:
    post:
      operationId: pushRecords
      description: |-
        Stores each record whose `updatedAt` is greater than the stored one's.

        A stale or repeated record is accepted but not stored, so retries are safe. An invalid
        record is rejected alone. The body may have up to 5 MiB.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`token_missing`, `token_invalid`, `token_expired`, `device_revoked`,
            `account_not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers; the app translates `code`.
      required:
      - code
      - message
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        series:
          type: string
          description: Empty for the account's first device, then B to Z, then AA
            to ZZ.
        createdAt:
          type: integer
        lastSeenAt:
          type: integer
          description: Accurate to a minute.
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - id
      - isCurrent
      - lastSeenAt
      - name
      - series
    ErrorCode:
      enum:
      - invalid_request
      - code_incorrect
      - code_expired
      - token_missing
      - token_invalid
      - token_expired
      - device_revoked
      - account_not_found
      - not_found
      - method_not_allowed
      - not_acceptable
      - series_exhausted
      - payload_too_large
      - unsupported_media_type
      - resend_too_soon
      - phone_locked
      - rate_limited
      - internal_error
      - sms_unavailable
      - service_unavailable
      type: string
      description: |-
        * `invalid_request` - 400: the body or a parameter is malformed
        * `code_incorrect` - 400: the one-time code is wrong
        * `code_expired` - 400: the code has expired, was used or was never requested
        * `token_missing` - 401: no bearer token
        * `token_invalid` - 401: the token is malformed or has a wrong signature
        * `token_expired` - 401: the token has expired
        * `device_revoked` - 401: the token's device is revoked or unknown
        * `account_not_found` - 401: the token's account does not exist
        * `not_found` - 404: no such path or device
        * `method_not_allowed` - 405: the path does not take this method
        * `not_acceptable` - 406: Accept excludes application/json
        * `series_exhausted` - 409: the account has used every bill series
        * `payload_too_large` - 413: the body exceeds its size limit
        * `unsupported_media_type` - 415: the body is not application/json
        * `resend_too_soon` - 429: an unused code is less than 30 s old
        * `phone_locked` - 429: five wrong codes locked the number for 10 minutes
        * `rate_limited` - 429: an hourly or daily cap is reached
        * `internal_error` - 500: an unexpected failure
        * `sms_unavailable` - 503: the SMS gateway did not take the message
        * `service_unavailable` - 503: PostgreSQL or Redis is unreachable
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    OtpRequest:
      type: object
      properties:
        phone:
          type: string
          description: An Indian mobile number without the country code.
          pattern: ^[6-9][0-9]{9}$
      required:
      - phone
    OtpVerification:
      type: object
      properties:
        phone:
          type: string
          description: An Indian mobile number without the country code.
          pattern: ^[6-9][0-9]{9}$
        code:
          type: string
          pattern: ^[0-9]{6}$
        deviceId:
          type: string
          format: uuid
          nullable: true
          description: One of the account's devices, revoked or not, keeps its id
            and series. Any other value gives a new device.
        deviceName:
          type: string
          maxLength: 100
      required:
      - code
      - phone
    PullResponse:
      type: object
      properties:
        serverTime:
          type: integer
        databaseEpoch:
          type: string
          format: uuid
          description: Changes when the server's database is restored from a backup.
            The client must then reset its cursors and push every record again.
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncRecord'
        nextCursor:
          type: integer
          description: The next `since`, or the next `before` if one was sent.
        hasMore:
          type: boolean
        latestCursor:
          type: integer
          description: The account's newest change in any table, or 0.
        tableNames:
          type: array
          items:
            type: string
          description: Every table that holds records, whatever `tables` selects,
            so that a client can detect one that it does not know.
        remainingCount:
          type: integer
          nullable: true
          description: Matching records after this page. Null without `includeCount`.
      required:
      - databaseEpoch
      - hasMore
      - latestCursor
      - nextCursor
      - records
      - remainingCount
      - serverTime
      - tableNames
    PushRequest:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncRecord'
          maxItems: 1000
      required:
      - records
    PushResponse:
      type: object
      properties:
        serverTime:
          type: integer
        databaseEpoch:
          type: string
          format: uuid
          description: Changes when the server's database is restored from a backup.
            The client must then reset its cursors and push every record again.
        accepted:
          type: array
          items:
            type: string
          description: Includes stale and repeated records.
        rejected:
          type: array
          items:
            $ref: '#/components/schemas/RejectedRecord'
      required:
      - accepted
      - databaseEpoch
      - rejected
      - serverTime
    RejectedRecord:
      type: object
      properties:
        id:
          type: string
          nullable: true
          description: Null if the record had no string id.
        code:
          $ref: '#/components/schemas/RejectionCode'
      required:
      - code
      - id
    RejectionCode:
      enum:
      - invalid_record
      - record_too_large
      - record_too_deep
      - too_many_tables
      type: string
      description: |-
        * `invalid_record` - table, id, updatedAt, deleted or data is missing or invalid
        * `record_too_large` - data exceeds 262144 bytes of JSON
        * `record_too_deep` - data exceeds 32 levels of nesting
        * `too_many_tables` - the account has 64 other tables
    Session:
      type: object
      properties:
        token:
          type: string
          description: A bearer token that lasts one year.
        isNew:
          type: boolean
          description: This call created the account.
        accountId:
          type: string
          format: uuid
        deviceId:
          type: string
          format: uuid
        billSeries:
          type: string
          description: Empty for the account's first device, then B to Z, then AA
            to ZZ.
      required:
      - accountId
      - billSeries
      - deviceId
      - isNew
      - token
    SyncRecord:
      type: object
      properties:
        table:
          type: string
          pattern: ^[A-Za-z][A-Za-z0-9_]{0,63}$
        id:
          type: string
          description: Printable characters only.
          maxLength: 160
          minLength: 1
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: The phone's time. The greater value wins.
        deleted:
          type: boolean
        data:
          nullable: true
          description: Any JSON value of at most 262144 UTF-8 bytes and 32 levels.
            The server does not interpret it.
      required:
      - data
      - deleted
      - id
      - table
      - updatedAt
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
