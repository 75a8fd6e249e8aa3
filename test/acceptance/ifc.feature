Feature: IFC exchange

  Scenario: An exported model reopens as a new project
    Given a project with four walls, a door and two windows
    And its IFC export "House.ifc"
    When I leave the project
    And I open "House.ifc"
    And I create the project "Consultant"
    Then "Consultant.lintel" has these editable elements
      | category | count |
      | wall     | 4     |
      | door     | 1     |
      | window   | 2     |

  Scenario: A reference is added to the open project
    Given a project with four walls, a door and two windows
    And its IFC export "House.ifc"
    When I import "House.ifc" as a reference
    Then I see "Import report"
    And the project browser lists "House.ifc" as pinned

  Scenario: A truncated file creates no project
    Given the project browser and a truncated file "House.ifc"
    When I open "House.ifc"
    Then I see "This IFC file is incomplete: its end is missing. Copy or download it again."
    And no file was written
