openapi: 3.1.0
info:
  title: Cueline API
  version: 1.0.0
  description: >-
    Sign-in, sessions and diagnostics over HTTP. `x-socket-events` lists the Socket.IO events with
    the schemas of their payloads and acknowledgements.
servers:
  - url: /
security:
  - bearerToken: []

paths:
  /auth/code:
    post:
      operationId: requestCode
      summary: Mail a six-digit sign-in code
      description: >-
        The answer is the same for known and unknown addresses. A repeat within 30 s sends no second
        mail; a later one replaces the code. Fails with 502 `MAIL_FAILED` when SMTP does.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeRequest'}
      responses:
        '204': {description: The code is on its way.}
        default: {$ref: '#/components/responses/Error'}

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a token
      description: >-
        A code works once, for 10 minutes, and five wrong attempts void it. Fails with 401
        `INVALID_CODE`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VerifyRequest'}
      responses:
        '200': {$ref: '#/components/responses/Credentials'}
        default: {$ref: '#/components/responses/Error'}

  /auth/guest:
    post:
      operationId: createGuest
      summary: Create an anonymous user
      security: []
      responses:
        '201': {$ref: '#/components/responses/Credentials'}
        default: {$ref: '#/components/responses/Error'}

  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke this token and disconnect its sockets
      description: An anonymous user is also deleted, which frees their slot.
      responses:
        '204': {description: The token is revoked.}
        default: {$ref: '#/components/responses/Error'}

  /me:
    get:
      operationId: getMe
      summary: Get the current user
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMe
      summary: Set the display name
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserChanges'}
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMe
      summary: Delete the account with its tokens, sessions, uploaded profiles and commands
      responses:
        '204': {description: The account is deleted and its sockets are disconnected.}
        default: {$ref: '#/components/responses/Error'}

  /sessions:
    post:
      operationId: createSession
      summary: Create a session
      description: >-
        A repeat with the same `id` returns the first session. Fails with 403 `FORBIDDEN` for an
        anonymous user, and 409 `ID_CONFLICT` when `id` belongs to another host.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SessionRequest'}
      responses:
        '201': {$ref: '#/components/responses/Session'}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: listSessions
      summary: List the sessions that the user hosts or has joined, newest first
      description: Ended sessions stay in the list until the server deletes them.
      responses:
        '200':
          description: The sessions.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SessionList'}
        default: {$ref: '#/components/responses/Error'}

  /sessions/join:
    post:
      operationId: joinSession
      summary: Join a session as a guest
      description: >-
        A repeat keeps the guest's slot, also in a locked session. A new `publicKey` clears the
        stored ciphertext. Fails with 404 `SESSION_NOT_FOUND` for an unknown, closed or expired code;
        403 `SESSION_LOCKED` or `PARTICIPANT_REMOVED`; 409 `SESSION_FULL` or `ALREADY_HOST`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/JoinRequest'}
      responses:
        '200':
          description: The session, the participant, and the profile with this guest's endpoints.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/JoinResult'}
        default: {$ref: '#/components/responses/Error'}

  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/SessionId'
    get:
      operationId: getSession
      summary: Get a session and its participants
      description: Fails with 404 `SESSION_NOT_FOUND` for anyone but a current participant.
      responses:
        '200':
          description: The session as this participant may see it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SessionDetail'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSession
      summary: Close, lock or unlock a session
      description: >-
        For the host. Closing is final and may be repeated; any other change to an ended session
        fails with 409 `SESSION_CLOSED` or `SESSION_EXPIRED`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SessionChanges'}
      responses:
        '200': {$ref: '#/components/responses/Session'}
        default: {$ref: '#/components/responses/Error'}

  /sessions/{id}/participants/{userId}:
    parameters:
      - $ref: '#/components/parameters/SessionId'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeParticipant
      summary: Remove a guest (the host), or leave (a guest, with their own id)
      description: Removing also locks the session. Both may be repeated.
      responses:
        '204': {description: The guest is no longer in the session.}
        default: {$ref: '#/components/responses/Error'}

  /sessions/{id}/participants/{userId}/encrypted-passphrases:
    parameters:
      - $ref: '#/components/parameters/SessionId'
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: putEncryptedPassphrases
      summary: Store the passphrases that the host encrypted to a guest's public key
      description: >-
        The guest receives the body as `passphrases:update`. Fails with 409 `PUBLIC_KEY_CHANGED`
        when `recipientPublicKey` is no longer the guest's key.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EncryptedPassphrases'}
      responses:
        '204': {description: The ciphertext is stored.}
        default: {$ref: '#/components/responses/Error'}

  /diagnostics:
    post:
      operationId: sendDiagnostics
      summary: Store one anonymous record about a finished run
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DiagnosticsRecord'}
      responses:
        '204': {description: The record is stored.}
        default: {$ref: '#/components/responses/Error'}

  /health:
    get:
      operationId: getHealth
      summary: Check that the server can reach its database
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}

  /join/{code}:
    get:
      operationId: getInvitePage
      summary: Get the page behind an invite link
      description: The page is the same whether or not the session exists.
      security: []
      parameters:
        - {name: code, in: path, required: true, schema: {type: string}}
      responses:
        '200':
          description: The code, and a button that opens the app.
          content:
            text/html:
              schema: {type: string}
        '404':
          description: The link does not hold a well-formed code.
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}

# A refused client event is answered with ErrorAck, or with `event:error` when it has no callback.
x-socket-events:
  client:
    hello: {payload: HelloEvent, ack: HelloAck}
    heartbeat: {ack: HeartbeatAck}
    telemetry: {payload: Telemetry, ack: Ack}
    participant:state: {payload: ParticipantState, ack: Ack}
    command:send: {payload: CommandRequest, ack: CommandAck}
    command:result: {payload: CommandResult, ack: Ack}
    takeback: {ack: Ack}
    control:grant: {ack: Ack}
  server:
    participants: {payload: ParticipantsEvent}
    telemetry: {payload: TelemetryEvent}
    command: {payload: CommandEvent}
    command:update: {payload: ControlCommand}
    passphrases:update: {payload: PassphrasesEvent}
    session:ended: {payload: SessionEndedEvent}
    event:error: {payload: ErrorEvent}

components:
  securitySchemes:
    bearerToken: {type: http, scheme: bearer}

  parameters:
    SessionId: {name: id, in: path, required: true, schema: {$ref: '#/components/schemas/Uuid'}}
    UserId: {name: userId, in: path, required: true, schema: {$ref: '#/components/schemas/Uuid'}}

  responses:
    Credentials:
      description: A bearer token and its user.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Credentials'}
    User:
      description: The user.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/User'}
    Session:
      description: The session.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Session'}
    Error:
      description: A refusal or a failure. A 429 also has a `Retry-After` header.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}

  schemas:
    Uuid:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    Timestamp: {type: string, format: date-time}
    Email:
      description: Trimmed and compared without case.
      type: string
      maxLength: 254
      pattern: '^\s*[\p{L}\p{M}\p{N}.!#$%&''*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+\s*$'
    Name:
      description: One line that is not blank.
      type: string
      maxLength: 40
      pattern: '^(?=.*\S)\P{Cc}+$'
    PublicKey:
      description: 32 bytes in base64.
      type: string
      pattern: '^[A-Za-z0-9+/]{43}=$'
    Base64: {type: string, maxLength: 2048, pattern: '^[A-Za-z0-9+/]+={0,2}$'}

    ErrorCode:
      type: string
      enum:
        - INVALID_REQUEST
        - UNAUTHORIZED
        - INVALID_CODE
        - FORBIDDEN
        - SESSION_LOCKED
        - PARTICIPANT_REMOVED
        - NOT_FOUND
        - SESSION_NOT_FOUND
        - PARTICIPANT_NOT_FOUND
        - COMMAND_NOT_FOUND
        - METHOD_NOT_ALLOWED
        - ALREADY_HOST
        - COMMAND_NOT_PENDING
        - ID_CONFLICT
        - NOT_IN_SESSION
        - PUBLIC_KEY_CHANGED
        - SESSION_CLOSED
        - SESSION_EXPIRED
        - SESSION_FULL
        - PAYLOAD_TOO_LARGE
        - UNSUPPORTED_MEDIA_TYPE
        - RATE_LIMITED
        - INTERNAL_ERROR
        - MAIL_FAILED
        - SERVICE_UNAVAILABLE
    Error:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string, description: For programmers. The app chooses its text by `code`.}
        retryAfterSec: {type: integer, description: Present with `RATE_LIMITED`.}
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: {type: string, enum: [ok]}

    User:
      type: object
      additionalProperties: false
      required: [id, email, isAnonymous, displayName, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        email: {type: [string, 'null']}
        isAnonymous: {type: boolean}
        displayName: {$ref: '#/components/schemas/Name'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    UserChanges:
      type: object
      additionalProperties: false
      required: [displayName]
      properties:
        displayName: {$ref: '#/components/schemas/Name'}
    Credentials:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/Email'}
    VerifyRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        code:
          description: Six digits. White space is ignored.
          type: string
          maxLength: 32
          pattern: '^\s*(\d\s*){6}$'

    Codec: {type: string, enum: [h264, hevc]}
    Resolution: {type: string, enum: [480p, 720p, 1080p]}
    FrameRate: {type: integer, enum: [15, 25, 30, 50, 60]}
    BitrateKbps: {type: integer, minimum: 300, maximum: 20000}
    LatencyMs: {type: integer, minimum: 20, maximum: 8000}
    SessionMode: {type: string, enum: [streamer, duplex]}
    SrtEndpoint:
      description: An endpoint without its passphrase. A `passphrase` key is refused.
      type: object
      additionalProperties: false
      required: [host, port, callMode, hasPassphrase, latencyMs, pbKeyLen]
      properties:
        host: {type: string, maxLength: 255, pattern: '^[^\s\p{Cc}]*$'}
        port: {type: integer, minimum: 1, maximum: 65535}
        callMode: {type: string, enum: [caller, listener]}
        streamId: {type: [string, 'null'], maxLength: 512, description: At most 512 UTF-8 bytes.}
        hasPassphrase: {type: boolean}
        latencyMs: {$ref: '#/components/schemas/LatencyMs'}
        pbKeyLen: {type: integer, enum: [16, 24, 32]}
    ReturnEndpoint:
      description: Null unless the mode is duplex.
      anyOf:
        - $ref: '#/components/schemas/SrtEndpoint'
        - type: 'null'
    VideoConfig:
      type: object
      additionalProperties: false
      required: [codec, resolution, fps, bitrateKbps, keyframeSec]
      properties:
        codec: {$ref: '#/components/schemas/Codec'}
        resolution: {$ref: '#/components/schemas/Resolution'}
        fps: {$ref: '#/components/schemas/FrameRate'}
        bitrateKbps: {$ref: '#/components/schemas/BitrateKbps'}
        keyframeSec: {type: integer, minimum: 1, maximum: 10}
        isAdaptiveBitrateEnabled: {type: boolean, description: True when absent.}
    AudioConfig:
      type: object
      additionalProperties: false
      required: [sampleRate, channels, bitrateKbps]
      properties:
        sampleRate: {type: integer, enum: [44100, 48000]}
        channels: {type: integer, enum: [2]}
        bitrateKbps: {type: integer, enum: [96, 128, 192, 256]}
    SessionProfile:
      type: object
      additionalProperties: false
      required: [id, name, mode, outbound, video, audio]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        name: {$ref: '#/components/schemas/Name'}
        mode: {$ref: '#/components/schemas/SessionMode'}
        outbound: {$ref: '#/components/schemas/SrtEndpoint'}
        inbound: {$ref: '#/components/schemas/ReturnEndpoint'}
        video: {$ref: '#/components/schemas/VideoConfig'}
        audio: {$ref: '#/components/schemas/AudioConfig'}

    Session:
      type: object
      additionalProperties: false
      required:
        - id
        - code
        - hostId
        - hostName
        - profileId
        - name
        - mode
        - status
        - endReason
        - isLocked
        - guestCount
        - maxGuestCount
        - guestLimitReason
        - inviteUrl
        - createdAt
        - expiresAt
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        code: {type: string, pattern: '^[A-HJ-NP-Z2-9]{6}$'}
        hostId: {$ref: '#/components/schemas/Uuid'}
        hostName: {type: string}
        profileId: {$ref: '#/components/schemas/Uuid'}
        name: {type: string, description: The profile's name.}
        mode: {$ref: '#/components/schemas/SessionMode'}
        status: {type: string, enum: [open, closed], description: An expired session is closed.}
        endReason: {type: [string, 'null'], enum: [closed, expired, null]}
        isLocked: {type: boolean}
        guestCount: {type: integer}
        maxGuestCount: {type: integer, minimum: 1, maximum: 16}
        guestLimitReason:
          description: Why `maxGuestCount` is under 16.
          type: [string, 'null']
          enum: [FIXED_STREAM_ID, ENDPOINT_COLLISION, PORT_RANGE, null]
        inviteUrl: {type: string}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        expiresAt: {$ref: '#/components/schemas/Timestamp'}
    Participant:
      type: object
      additionalProperties: false
      required:
        - sessionId
        - userId
        - displayName
        - role
        - joinedAt
        - lastSeenAt
        - isOnline
        - slotNumber
        - endpoints
        - publicKey
        - hasEncryptedPassphrases
        - isControlTakenBack
        - state
      properties:
        sessionId: {$ref: '#/components/schemas/Uuid'}
        userId: {$ref: '#/components/schemas/Uuid'}
        displayName: {$ref: '#/components/schemas/Name'}
        role: {type: string, enum: [operator, guest]}
        joinedAt: {$ref: '#/components/schemas/Timestamp'}
        lastSeenAt: {$ref: '#/components/schemas/Timestamp'}
        isOnline: {type: boolean, description: False after 15 s without a heartbeat.}
        slotNumber: {type: [integer, 'null'], description: Null for the operator.}
        endpoints:
          description: The endpoints of this guest's slot. Null for the operator.
          type: [object, 'null']
          additionalProperties: false
          required: [outbound, inbound]
          properties:
            outbound: {$ref: '#/components/schemas/SrtEndpoint'}
            inbound: {$ref: '#/components/schemas/ReturnEndpoint'}
        publicKey: {type: [string, 'null'], description: Null for the operator.}
        hasEncryptedPassphrases:
          description: Whether ciphertext is stored for the current `publicKey`.
          type: boolean
        isControlTakenBack: {type: boolean}
        state:
          description: The guest's latest `participant:state`.
          anyOf:
            - $ref: '#/components/schemas/ParticipantState'
            - type: 'null'
    Participants:
      description: >-
        The operator, then the guests by slot. A guest receives only the operator and themselves.
      type: array
      items: {$ref: '#/components/schemas/Participant'}
    SessionList:
      type: object
      additionalProperties: false
      required: [sessions]
      properties:
        sessions:
          type: array
          items: {$ref: '#/components/schemas/Session'}
    SessionDetail:
      description: The host's `profile` is as uploaded; a guest's has the endpoints of their slot.
      type: object
      additionalProperties: false
      required: [session, participants, profile]
      properties:
        session: {$ref: '#/components/schemas/Session'}
        participants: {$ref: '#/components/schemas/Participants'}
        profile: {$ref: '#/components/schemas/SessionProfile'}
    SessionRequest:
      type: object
      additionalProperties: false
      required: [id, profile]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        profile: {$ref: '#/components/schemas/SessionProfile'}
    SessionChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        status: {type: string, enum: [closed]}
        isLocked: {type: boolean}
    JoinRequest:
      type: object
      additionalProperties: false
      required: [code, displayName, publicKey]
      properties:
        code: {type: string, maxLength: 32, description: 'Case, spaces and dashes are ignored.'}
        displayName: {$ref: '#/components/schemas/Name'}
        publicKey: {$ref: '#/components/schemas/PublicKey'}
    JoinResult:
      type: object
      additionalProperties: false
      required: [session, participant, profile]
      properties:
        session: {$ref: '#/components/schemas/Session'}
        participant: {$ref: '#/components/schemas/Participant'}
        profile: {$ref: '#/components/schemas/SessionProfile'}
    EncryptedPassphrases:
      description: A public-key box, which the server cannot open.
      type: object
      additionalProperties: false
      required: [ciphertext]
      properties:
        ciphertext: {$ref: '#/components/schemas/Base64'}
        nonce: {$ref: '#/components/schemas/Base64'}
        senderPublicKey: {$ref: '#/components/schemas/PublicKey'}
        recipientPublicKey: {$ref: '#/components/schemas/PublicKey'}

    DiagnosticsRecord:
      type: object
      additionalProperties: false
      required: [appVersion, platform, mode, durationSec, reconnectCount]
      properties:
        appVersion: {type: string, pattern: '^[\w.+-]{1,32}$'}
        platform: {type: string, pattern: '^[a-z]{1,16}$'}
        mode: {type: string, enum: [streamer, duplex, player]}
        codec: {type: [string, 'null'], enum: [h264, hevc, null]}
        durationSec: {type: integer, minimum: 0, maximum: 2147483647}
        reconnectCount: {type: integer, minimum: 0, maximum: 2147483647}
        errorCode: {type: [string, 'null'], pattern: '^[\w-]{1,64}$'}

    Ack:
      type: object
      required: [ok]
      properties:
        ok: {type: boolean, enum: [true]}
    ErrorAck:
      type: object
      additionalProperties: false
      required: [ok, error]
      properties:
        ok: {type: boolean, enum: [false]}
        error: {$ref: '#/components/schemas/Error'}
    ErrorEvent:
      allOf:
        - $ref: '#/components/schemas/Error'
        - type: object
          required: [event]
          properties:
            event: {type: string, description: The name of the refused event.}
    HelloEvent:
      type: object
      additionalProperties: false
      required: [sessionId]
      properties:
        sessionId: {$ref: '#/components/schemas/Uuid'}
    HeartbeatAck:
      allOf:
        - $ref: '#/components/schemas/Ack'
        - type: object
          required: [serverTime]
          properties:
            serverTime: {$ref: '#/components/schemas/Timestamp'}
    HelloAck:
      allOf:
        - $ref: '#/components/schemas/HeartbeatAck'
        - type: object
          required: [participant]
          properties:
            participant: {$ref: '#/components/schemas/Participant'}
    ParticipantsEvent:
      description: A whole snapshot, which replaces the previous one for `sessionId`.
      type: object
      additionalProperties: false
      required: [sessionId, session, participants]
      properties:
        sessionId: {$ref: '#/components/schemas/Uuid'}
        session: {$ref: '#/components/schemas/Session'}
        participants: {$ref: '#/components/schemas/Participants'}
    SessionEndedEvent:
      type: object
      additionalProperties: false
      required: [sessionId, reason]
      properties:
        sessionId: {$ref: '#/components/schemas/Uuid'}
        reason: {type: string, enum: [closed, expired, removed, left]}
    PassphrasesEvent:
      description: EncryptedPassphrases with the id of its session.
      type: object
      additionalProperties: false
      required: [sessionId, ciphertext]
      properties:
        sessionId: {$ref: '#/components/schemas/Uuid'}
        ciphertext: {$ref: '#/components/schemas/Base64'}
        nonce: {$ref: '#/components/schemas/Base64'}
        senderPublicKey: {$ref: '#/components/schemas/PublicKey'}
        recipientPublicKey: {$ref: '#/components/schemas/PublicKey'}

    Telemetry:
      description: Unknown properties are relayed, so that apps can be newer than their server.
      type: object
      required: [runId, sendKbps, recvKbps, rttMs, lossPct, dropped]
      properties:
        runId: {type: [string, 'null'], maxLength: 64, description: Null before the first run.}
        sendKbps: {type: number, minimum: 0}
        recvKbps: {type: number, minimum: 0}
        rttMs: {type: number, minimum: 0}
        lossPct: {type: number, minimum: 0, maximum: 100}
        dropped: {type: integer, minimum: 0}
        fps: {type: [number, 'null'], minimum: 0, description: Measured from encoded frames.}
        audioLevelDb: {type: [number, 'null']}
        targetBitrateKbps: {type: [number, 'null'], minimum: 0}
        latencyMs: {type: [number, 'null'], minimum: 0, description: The negotiated latency.}
        linkHealth: {type: [string, 'null'], enum: [good, reduced, lossy, poor, null]}
    TelemetryEvent:
      allOf:
        - $ref: '#/components/schemas/Telemetry'
        - type: object
          required: [sessionId, userId, at]
          properties:
            sessionId: {$ref: '#/components/schemas/Uuid'}
            userId: {$ref: '#/components/schemas/Uuid'}
            at: {$ref: '#/components/schemas/Timestamp'}

    CameraPosition: {type: string, enum: [front, back]}
    ExposureBias: {type: number, minimum: -2, maximum: 2}
    FocusMode: {type: string, enum: [auto, locked]}
    FocusPoint:
      type: [object, 'null']
      additionalProperties: false
      required: [x, 'y']
      properties:
        x: {type: number, minimum: 0, maximum: 1}
        'y': {type: number, minimum: 0, maximum: 1}
    WhiteBalanceMode: {type: string, enum: [auto, locked, manual]}
    WhiteBalanceKelvin: {type: integer, minimum: 2500, maximum: 8000}
    ZoomFactor: {type: number, exclusiveMinimum: 0, maximum: 1000}
    CueText: {type: string, maxLength: 80, description: An empty string clears the cue.}
    CameraState:
      type: object
      properties:
        position: {$ref: '#/components/schemas/CameraPosition'}
        exposureBias: {$ref: '#/components/schemas/ExposureBias'}
        focusMode: {$ref: '#/components/schemas/FocusMode'}
        focusPoint: {$ref: '#/components/schemas/FocusPoint'}
        wbMode: {$ref: '#/components/schemas/WhiteBalanceMode'}
        wbKelvin: {$ref: '#/components/schemas/WhiteBalanceKelvin'}
        micMuted: {type: boolean}
        zoomFactor: {$ref: '#/components/schemas/ZoomFactor'}
        isTorchEnabled: {type: boolean}
    Range:
      description: Null when the camera lacks the control.
      type: [object, 'null']
      required: [min, max]
      properties:
        min: {type: number}
        max: {type: number}
    Capabilities:
      description: The device's encoders and cameras, and what the active camera supports.
      type: [object, 'null']
      properties:
        codecs:
          type: array
          items: {$ref: '#/components/schemas/Codec'}
        positions:
          type: array
          items: {$ref: '#/components/schemas/CameraPosition'}
        frameRatesByResolution:
          type: object
          additionalProperties:
            type: array
            items: {$ref: '#/components/schemas/FrameRate'}
        exposureBiasRange: {$ref: '#/components/schemas/Range'}
        supportsFocus: {type: boolean}
        whiteBalanceModes:
          type: array
          items: {$ref: '#/components/schemas/WhiteBalanceMode'}
        isKelvinApproximate: {type: boolean}
        zoomRange: {$ref: '#/components/schemas/Range'}
        hasTorch: {type: boolean}
    ParticipantState:
      description: >-
        The guest's whole state, which replaces the previous one. Unknown properties are relayed, so
        that apps can be newer than their server.
      type: object
      properties:
        runState: {type: string, enum: [idle, connecting, live, reconnecting, error]}
        attemptCount: {type: integer, minimum: 0}
        lastError: {type: [string, 'null'], maxLength: 200}
        effectiveVideo:
          anyOf:
            - $ref: '#/components/schemas/VideoConfig'
            - type: 'null'
        latencyMs: {type: [integer, 'null'], minimum: 0, description: The requested latency.}
        camera: {$ref: '#/components/schemas/CameraState'}
        capabilities: {$ref: '#/components/schemas/Capabilities'}
        batteryPct: {type: [number, 'null'], minimum: 0, maximum: 100}
        isCharging: {type: boolean}
        thermalState: {type: string, maxLength: 32}
        isTallyEnabled: {type: boolean}
        cueText: {$ref: '#/components/schemas/CueText'}
        isCameraReady: {type: boolean}
        isInPhoneCall: {type: boolean}
        isLiveScreenActive: {type: boolean}

    CommandValues:
      description: The supported `value` of each command field.
      type: object
      properties:
        resolution: {$ref: '#/components/schemas/Resolution'}
        fps: {$ref: '#/components/schemas/FrameRate'}
        bitrateKbps: {$ref: '#/components/schemas/BitrateKbps'}
        latencyMs: {$ref: '#/components/schemas/LatencyMs'}
        codec: {$ref: '#/components/schemas/Codec'}
        position: {$ref: '#/components/schemas/CameraPosition'}
        exposureBias: {$ref: '#/components/schemas/ExposureBias'}
        focusMode: {$ref: '#/components/schemas/FocusMode'}
        focusPoint: {$ref: '#/components/schemas/FocusPoint'}
        wbMode: {$ref: '#/components/schemas/WhiteBalanceMode'}
        wbKelvin: {$ref: '#/components/schemas/WhiteBalanceKelvin'}
        micMuted: {type: boolean}
        zoomFactor: {$ref: '#/components/schemas/ZoomFactor'}
        isTorchEnabled: {type: boolean}
        isStreaming: {type: boolean}
        isTallyEnabled: {type: boolean}
        cueText: {$ref: '#/components/schemas/CueText'}
    CommandField:
      type: string
      enum:
        - resolution
        - fps
        - bitrateKbps
        - latencyMs
        - codec
        - position
        - exposureBias
        - focusMode
        - focusPoint
        - wbMode
        - wbKelvin
        - micMuted
        - zoomFactor
        - isTorchEnabled
        - isStreaming
        - isTallyEnabled
        - cueText
    CommandValue:
      description: A value outside CommandValues gives a command rejected as `UNSUPPORTED_VALUE`.
    CommandRequest:
      type: object
      additionalProperties: false
      required: [id, sessionId, targetUserId, field, value]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        sessionId: {$ref: '#/components/schemas/Uuid'}
        targetUserId: {$ref: '#/components/schemas/Uuid'}
        field: {$ref: '#/components/schemas/CommandField'}
        value: {$ref: '#/components/schemas/CommandValue'}
    CommandEvent:
      type: object
      additionalProperties: false
      required: [id, sessionId, field, value, expiresAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        sessionId: {$ref: '#/components/schemas/Uuid'}
        field: {$ref: '#/components/schemas/CommandField'}
        value: {$ref: '#/components/schemas/CommandValue'}
        expiresAt: {$ref: '#/components/schemas/Timestamp'}
    CommandResult:
      type: object
      additionalProperties: false
      required: [id, status]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        status: {type: string, enum: [applied, rejected]}
        reason: {type: [string, 'null'], maxLength: 200, pattern: '^\P{Cc}*$'}
    ControlCommand:
      type: object
      additionalProperties: false
      required: [id, sessionId, targetUserId, field, value, sentAt, status, reason]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        sessionId: {$ref: '#/components/schemas/Uuid'}
        targetUserId: {$ref: '#/components/schemas/Uuid'}
        field: {$ref: '#/components/schemas/CommandField'}
        value: {$ref: '#/components/schemas/CommandValue'}
        sentAt: {$ref: '#/components/schemas/Timestamp'}
        status: {type: string, enum: [pending, applied, rejected, expired]}
        reason:
          description: >-
            The guest's reason, or the server's `CONTROL_TAKEN_BACK` or `UNSUPPORTED_VALUE`.
          type: [string, 'null']
    CommandAck:
      allOf:
        - $ref: '#/components/schemas/Ack'
        - type: object
          required: [command]
          properties:
            command: {$ref: '#/components/schemas/ControlCommand'}
