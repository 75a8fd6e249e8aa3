Feature: Scanning a room

  Scenario: A device without a scanner has no entry
    Given a project on a device whose scanner is unavailable
    When I open the menu
    Then it has "Materials" but not "Room scan"

  Scenario: The camera permission is denied
    Given a project on a device whose scanner is denied
    When I open Room scan
    Then I see "Lintel may not use the camera"
    When I press "Open system settings"
    Then "Start scan" is enabled

  Scenario: Done waits for enough of the room
    Given a project on a device whose scanner is available
    When I start a scan that detects 2 items
    Then "Done" is disabled
    When the scanner asks for more light
    Then I see "Turn on more light"
    When the scanner detects the rest
    Then "Done" is enabled

  Scenario: The checked items are placed as one undo step
    Given a project on a device whose scanner is available
    When I start a scan that detects 7 items
    And I press "Done"
    And I uncheck "Floor"
    And I uncheck "Window"
    And I place the scan in the phase "New construction" at 1000, 2000
    Then the 3D view shows a model from 900, 1900, 0 to 5100, 5100, 2500
    When I press "Undo"
    Then "Undo" is disabled

  Scenario: An origin of zero is shown as a value
    Given a project on a device whose scanner is available
    When I start a scan that detects 7 items
    And I press "Done"
    And I press "Next"
    And I press "Place in plan"
    Then I see "Origin Y 0"

  Scenario: Unchecking a wall unchecks its door
    Given a project on a device whose scanner is available
    When I start a scan that detects 7 items
    And I press "Done"
    And I uncheck "Wall 3"
    Then "Door" is unchecked

  Scenario: A scan that fails keeps what it has detected
    Given a project on a device whose scanner is available
    When I start a scan that detects 3 items
    And the scanner loses its position
    And I press "Use what was scanned"
    Then I see "Walls (3)"

  Scenario: A scan that cannot be refined keeps its live result
    Given a project on a device whose scanner is available
    When I start a scan that detects 4 items
    And refining is going to fail
    And I press "Done"
    Then I see "Wall 4"

  Scenario: A scan survives the background and the closing of its dialog
    Given a project on a device whose scanner is available
    When I start a scan that detects 3 items
    And the app goes to the background
    Then the scanner has stopped
    When I press "Close"
    And I open Room scan
    And I press "Use last scan"
    Then I see "Walls (3)"

  Scenario: Closing a running scan asks first
    Given a project on a device whose scanner is available
    When I start a scan that detects 3 items
    And I press "Close"
    Then I see "Discard this scan?"
    When I press "Discard"
    Then the scanner has stopped
