openapi: 3.0.3
info:
  title: Remote Drone Operation
  version: 0.1.0
  description: Lists are bare arrays. Another organisation's drone or flight is 404.
servers:
  - url: /api
security:
  - bearer: []

paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The service is ready.
          content:
            application/json:
              schema: { type: object, required: [status], properties: { status: { type: string } } }

  /auth/config:
    get:
      operationId: getAuthConfig
      security: []
      responses:
        '200':
          description: Where and how to start a sign-in.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthConfig' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/token:
    post:
      operationId: issueTokens
      description: >-
        A request from the website (one with an Origin header) gets and sends the refresh token
        in an HttpOnly cookie. A definite refusal is 400 invalid_grant; a provider that is down
        is 503.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/TokenRequest' }
      responses:
        '200':
          description: The service's own tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/revoke:
    post:
      operationId: revokeTokens
      description: Signs out. Both tokens stop working and their sockets close.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                token:
                  type: string
                  maxLength: 512
                  description: Either token. The website may leave it to its cookie.
      responses:
        '200': { description: Signed out. }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getMe
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMe
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [units]
              properties: { units: { $ref: '#/components/schemas/Units' } }
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Problem' }

  /me/deletion-request:
    post:
      operationId: requestDeletion
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Problem' }

  /drones:
    get:
      operationId: listDrones
      responses:
        '200':
          description: The organisation's drones, by name.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Drone' } }
        default: { $ref: '#/components/responses/Problem' }

  /drones/{id}/video:
    get:
      operationId: getDroneVideo
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: A short-lived Low-Latency HLS address.
          content:
            application/json:
              schema: { type: object, required: [url], properties: { url: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }

  /drones/{id}/control-sessions:
    get:
      operationId: listControlSessions
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The hand-over record, newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ControlSession' } }
        default: { $ref: '#/components/responses/Problem' }

  /flights:
    get:
      operationId: listFlights
      parameters:
        - { name: droneId, in: query, schema: { type: string, maxLength: 64 } }
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 1000, default: 50 },
          }
        - name: before
          in: query
          description: The id of the last flight of the previous page.
          schema: { type: string, maxLength: 64 }
      responses:
        '200':
          description: Finished flights, newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Flight' } }
        default: { $ref: '#/components/responses/Problem' }

  /flights/{id}:
    get:
      operationId: getFlight
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: One flight.
          content: { application/json: { schema: { $ref: '#/components/schemas/Flight' } } }
        default: { $ref: '#/components/responses/Problem' }

  /flights/{id}/points:
    get:
      operationId: listFlightPoints
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The trajectory, a point a second, oldest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/FlightPoint' } }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string } }
    From:
      name: from
      in: query
      description: Only what started at or after this time.
      schema: { type: string, format: date-time }
    To:
      name: to
      in: query
      description: Only what started at or before this time.
      schema: { type: string, format: date-time }

  responses:
    Me:
      description: The signed-in user.
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    Problem:
      description: What went wrong.
      content: { application/json: { schema: { $ref: '#/components/schemas/Problem' } } }

  schemas:
    Problem:
      type: object
      required: [error, message]
      properties:
        error: { type: string }
        message: { type: string }

    AuthConfig:
      type: object
      required: [authorizationEndpoint, clientId, scopes]
      properties:
        authorizationEndpoint: { type: string }
        clientId: { type: string }
        scopes: { type: array, items: { type: string } }
        identityAppUrl: { type: string }

    TokenRequest:
      type: object
      required: [grant_type]
      properties:
        grant_type: { type: string, enum: [authorization_code, refresh_token] }
        code: { type: string, maxLength: 4096 }
        code_verifier: { type: string, maxLength: 128 }
        redirect_uri: { type: string, maxLength: 2048 }
        refresh_token: { type: string, maxLength: 512 }

    Tokens:
      type: object
      required: [access_token, expires_in, token_type]
      properties:
        access_token: { type: string }
        refresh_token: { type: string }
        expires_in: { type: integer }
        token_type: { type: string }

    Units: { type: string, enum: [metric, imperial] }

    User:
      type: object
      required: [id, email, displayName, orgId, orgName, role, units, deletionRequestedAt]
      properties:
        id: { type: string }
        email: { type: string }
        displayName: { type: string }
        orgId: { type: string }
        orgName: { type: string }
        role: { type: string, enum: [operator, supervisor] }
        units: { $ref: '#/components/schemas/Units' }
        deletionRequestedAt: { type: string, format: date-time, nullable: true }

    Telemetry:
      type: object
      required:
        [
          droneId,
          ts,
          lat,
          lon,
          altAgl,
          altMsl,
          hSpeed,
          vSpeed,
          heading,
          batteryPct,
          batteryV,
          gpsSats,
          signalPct,
          flightMode,
          homeLat,
          homeLon,
          isFlying,
        ]
      properties:
        droneId: { type: string }
        ts: { type: string, format: date-time }
        lat: { type: number, nullable: true }
        lon: { type: number, nullable: true }
        altAgl: { type: number, nullable: true }
        altMsl: { type: number, nullable: true }
        hSpeed: { type: number, nullable: true }
        vSpeed: { type: number, nullable: true }
        heading: { type: number, nullable: true }
        batteryPct: { type: integer, nullable: true }
        batteryV: { type: number, nullable: true }
        gpsSats: { type: integer, nullable: true }
        signalPct: { type: integer, nullable: true }
        flightMode: { type: string, nullable: true }
        homeLat: { type: number, nullable: true }
        homeLon: { type: number, nullable: true }
        isFlying: { type: boolean, nullable: true }

    Drone:
      type: object
      required:
        [
          id,
          orgId,
          name,
          make,
          model,
          serial,
          online,
          remoteEnabled,
          reclaimed,
          controlOwner,
          controllingUserId,
          lastSeenAt,
          lastTelemetry,
          videoAvailable,
        ]
      properties:
        id: { type: string }
        orgId: { type: string }
        name: { type: string }
        make: { type: string, enum: [DJI, Parrot] }
        model: { type: string }
        serial: { type: string }
        online: { type: boolean }
        remoteEnabled: { type: boolean }
        reclaimed: { type: boolean }
        controlOwner: { type: string, enum: [pic, remote, none] }
        controllingUserId: { type: string, nullable: true }
        controllingUserName: { type: string }
        lastSeenAt: { type: string, format: date-time }
        lastTelemetry: { nullable: true, allOf: [{ $ref: '#/components/schemas/Telemetry' }] }
        videoAvailable: { type: boolean }

    ControlSession:
      type: object
      required: [id, droneId, userId, userName, state, startedAt, endedAt, endReason]
      properties:
        id: { type: string }
        droneId: { type: string }
        userId: { type: string }
        userName: { type: string }
        state: { type: string, enum: [requesting, active, releasing, ended, lost, denied] }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        endReason:
          { type: string, nullable: true, enum: [released, reclaimed, linkLost, denied, timeout] }
        detail: { type: string, nullable: true }

    Flight:
      type: object
      required:
        [id, droneId, startedAt, endedAt, durationS, maxAltM, distanceM, startPlaceName, pointCount]
      properties:
        id: { type: string }
        droneId: { type: string }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        durationS: { type: integer }
        maxAltM: { type: number }
        distanceM: { type: number }
        startPlaceName: { type: string, nullable: true }
        pointCount: { type: integer }

    FlightPoint:
      type: object
      required: [flightId, ts, lat, lon, altAgl, hSpeed, batteryPct]
      properties:
        flightId: { type: string }
        ts: { type: string, format: date-time }
        lat: { type: number }
        lon: { type: number }
        altAgl: { type: number, nullable: true }
        hSpeed: { type: number, nullable: true }
        batteryPct: { type: integer, nullable: true }
